import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Sheet } from '@/components/Sheet'
import { useTranslator } from '@/i18n'
import { holdingsOf, progressOnDevice, type Backup, type Holdings } from '@/stores/backup'
import { useDate, useStores } from '@/stores/useStores'
import { pairInWords } from '@/widgets/pairInWords'

function HoldingsBox({
  title,
  testID,
  holdings,
}: {
  title: string
  testID: string
  holdings: Holdings
}): ReactElement {
  const translator = useTranslator()
  const { t, number } = translator
  const { profile, hasPausedSession, ...counts } = holdings
  const lines = [
    pairInWords(translator, profile),
    `${t('backup.wordsMet')}: ${number(counts.met)}`,
    `${t('statistics.known')}: ${number(counts.known)}`,
    `${t('favorites.title')}: ${number(counts.favorites)}`,
    `${t('statistics.currentStreak')}: ${number(counts.streak)}`,
    hasPausedSession && t('backup.pausedSession'),
  ]
  return (
    <Box testID={testID} className="rounded-md bg-sunken p-3">
      <Label kind="strong">{title}</Label>
      <Label kind="note" color="ink-soft">
        {lines.filter(Boolean).join('\n')}
      </Label>
    </Box>
  )
}

interface RestoreSheetProps {
  backup: Backup
  onClose(): void
  onConfirm(): unknown
}

export function RestoreSheet({ backup, onClose, onConfirm }: RestoreSheetProps): ReactElement {
  const { t, date } = useTranslator()
  const stores = useStores()
  const today = useDate()
  return (
    <Sheet
      title={t('backup.question')}
      onClose={onClose}
      footer={
        <>
          <Button
            tone="danger"
            label={t('backup.confirm')}
            testID="confirm-restore"
            onPress={onConfirm}
          />
          <Button
            tone="plain"
            label={t('common.cancel')}
            testID="cancel-restore"
            onPress={onClose}
          />
        </>
      }
    >
      <HoldingsBox
        title={t('backup.holds', { date: date(backup.savedAt, true) })}
        testID="backup-holds"
        holdings={holdingsOf(backup.tables, today)}
      />
      <HoldingsBox
        title={t('backup.replaces')}
        testID="backup-replaces"
        holdings={holdingsOf(progressOnDevice(stores), today)}
      />
      <Label kind="note" color="ink-soft">
        {t('backup.keeps')}
      </Label>
    </Sheet>
  )
}
