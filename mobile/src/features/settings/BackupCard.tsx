import { useState, type ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Row } from '@/components/Row'
import { useTranslator } from '@/i18n'
import { backupFiles } from '@/services/backupFiles'
import {
  backupFileName,
  MAX_BACKUP_MB,
  openBackup,
  restoreBackup,
  writeBackup,
  type Backup,
} from '@/stores/backup'
import { useStores } from '@/stores/useStores'
import { fetchPair } from '@/widgets/fetchPair'
import { RestoreSheet } from './RestoreSheet'

interface Report {
  tone: 'good' | 'danger'
  message: string
}

export function BackupCard(): ReactElement {
  const translator = useTranslator()
  const { t } = translator
  const stores = useStores()
  const [report, setReport] = useState<Report | null>(null)
  const [chosen, setChosen] = useState<Backup | null>(null)
  const complain = (message: string): void => setReport({ tone: 'danger', message })

  async function save(): Promise<void> {
    setReport(null)
    const name = backupFileName(stores)
    if (await backupFiles.save(name, writeBackup(stores))) {
      setReport({ tone: 'good', message: t('backup.saved', { name }) })
    }
  }

  async function choose(): Promise<void> {
    setReport(null)
    const file = await backupFiles.pick()
    if (!file) return
    const backup = await openBackup(file)
    if (typeof backup === 'string') return complain(t(`backup.${backup}`, { limit: MAX_BACKUP_MB }))
    const missing = await fetchPair(stores, translator, backup.profile)
    return missing === null ? setChosen(backup) : complain(missing)
  }

  async function restore(backup: Backup): Promise<void> {
    setChosen(null)
    await restoreBackup(stores, backup)
    setReport({ tone: 'good', message: t('backup.restored') })
  }

  return (
    <Card>
      <Row
        icon="download"
        title={t('backup.save')}
        detail={t('backup.saveHint')}
        testID="save-backup"
        onPress={() => save().catch(() => complain(t('backup.saveFailed')))}
      />
      <Row
        icon="upload"
        title={t('backup.restore')}
        testID="restore-backup"
        onPress={() => choose().catch(() => complain(t('backup.damaged')))}
      />
      {report && (
        <Notice {...report} testID={report.tone === 'good' ? 'backup-done' : 'backup-problem'} />
      )}
      {chosen && (
        <RestoreSheet
          backup={chosen}
          onClose={() => setChosen(null)}
          onConfirm={() => restore(chosen).catch(() => complain(t('backup.restoreFailed')))}
        />
      )}
    </Card>
  )
}
