import { Directory, File } from 'expo-file-system'

export interface PickedFile {
  size: number
  text(): Promise<string>
}

export interface BackupFiles {
  /** False if the learner cancels. */
  save(name: string, text: string): Promise<boolean>
  pick(): Promise<PickedFile | null>
}

export const backupFiles: BackupFiles = {
  async save(name, text) {
    // The picker rejects when it is cancelled.
    const folder = await Directory.pickDirectoryAsync().catch(() => null)
    folder?.createFile(name, 'application/json').write(text)
    return folder !== null
  },
  // With no filter: cloud drives often give a JSON file another type.
  pick: async () => (await File.pickFileAsync()).result,
}
