export type Fault = 'cut before' | 'cut after' | 'fails' | 'fails but lands'

/** AsyncStorage as iOS has it, where only a single key is atomic, with a fault to order. */
export const disk = {
  records: new Map<string, string>(),
  writes: 0,
  fault: null as { atWrite: number; kind: Fault } | null,
  isFull: false,
  unreadableKey: '',
  isDead: false,
  reset() {
    Object.assign(disk, { writes: 0, fault: null, isFull: false, unreadableKey: '', isDead: false })
    disk.records.clear()
  },
}

const never = () => new Promise<never>(() => undefined)

async function write(change: () => unknown, needsRoom = false) {
  if (disk.isDead) return never()
  if (disk.isFull && needsRoom) throw new Error('The disk is full')
  const kind = disk.fault?.atWrite === disk.writes ? disk.fault.kind : undefined
  disk.writes += 1
  if (kind !== 'cut before' && kind !== 'fails') change()
  if (kind?.startsWith('fails')) throw new Error('The write failed')
  if (kind === undefined) return
  disk.isDead = true
  return never()
}

export const storage = {
  async getItem(key: string) {
    if (key === disk.unreadableKey) throw new Error('The read failed')
    return disk.records.get(key) ?? null
  },
  getAllKeys: async () => [...disk.records.keys()],
  setItem: (key: string, value: string) => write(() => disk.records.set(key, value), true),
  removeItem: (key: string) => write(() => disk.records.delete(key)),
  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) await storage.setItem(key, value)
  },
  async multiRemove(keys: string[]) {
    for (const key of keys) await storage.removeItem(key)
  },
}
