import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { usePagedRead } from '@/hooks/useApi'
import { languageName } from '@/i18n/format'
import { LeaveTandemDialog } from './LeaveTandemDialog'

export function TandemsToEnd() {
  const { t } = useTranslation()
  const active = usePagedRead('listMyTandems').items.filter(({ status }) => status === 'active')
  const [ending, setEnding] = useState<MyTandem>()
  return (
    <>
      {active.length > 0 && (
        <Card flush title={t('settings.tandems.title')}>
          {active.map((tandem) => (
            <ListRow
              key={tandem.id}
              leading={<Avatar name={tandem.partner.displayName} />}
              title={tandem.partner.displayName}
              subtitle={languageName(tandem.learning)}
              hasWideTrailing
              trailing={
                <Button
                  small
                  variant="outline"
                  tone="danger"
                  label={t('settings.tandems.end')}
                  aria-label={t('settings.tandems.endWith', { name: tandem.partner.displayName })}
                  onPress={() => setEnding(tandem)}
                />
              }
            />
          ))}
        </Card>
      )}
      {ending && <LeaveTandemDialog tandem={ending} onClose={() => setEnding(undefined)} />}
    </>
  )
}
