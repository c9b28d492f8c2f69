import { create } from 'zustand'

interface ChunkState<Module> {
  loaded?: Module
  failed?: boolean
}

interface Chunk<Module> {
  load(): Promise<Module | undefined>
  use(): ChunkState<Module>
}

/** Code that is fetched later. React.lazy would suspend even once it is here, and then wait 300 ms. */
export function createChunk<Module>(fetchModule: () => Promise<Module>): Chunk<Module> {
  const useChunk = create<ChunkState<Module>>(() => ({}))
  return {
    use: useChunk,
    async load() {
      const loaded = useChunk.getState().loaded ?? (await fetchModule().catch(() => undefined))
      if (loaded !== useChunk.getState().loaded || !loaded)
        useChunk.setState({ loaded, failed: !loaded })
      return loaded
    },
  }
}
