import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { LanguagePicker } from '@/components/LanguagePicker'
import { Screen } from '@/components/Screen'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { useWide } from '@/hooks/useLook'
import { BalanceTab } from './components/BalanceTab'
import { ProposalsTab } from './components/ProposalsTab'
import { RunStatus } from './components/RunStatus'
import { TandemsTab } from './components/TandemsTab'
import { UnmatchedTab } from './components/UnmatchedTab'
import { tabs, useMatchingParams } from './useMatchingParams'
import { useMatchingRun } from './useMatchingRun'

const panes = { proposals: ProposalsTab, unmatched: UnmatchedTab, tandems: TandemsTab, languages: BalanceTab }

export function MatchingScreen() {
  const { t } = useTranslation()
  const wide = useWide()
  const { tab, proposalId, seat, showTab } = useMatchingParams()
  const { run, isBusy, start } = useMatchingRun()
  const [language, setLanguage] = useState<string>()
  const Pane = panes[tab]
  // On a phone an open proposal or learner takes the whole screen, under a header of its own.
  const showsTop = wide || !(proposalId || seat)

  const filter = (
    <LanguagePicker
      hideLabel
      label={t('matching.languageFilter')}
      value={language}
      onChange={setLanguage}
      onClear={() => setLanguage(undefined)}
    />
  )
  return (
    <Screen
      scroll={false}
      title={showsTop ? t('navigation.matching') : undefined}
      actions={<Button icon="shuffle" label={t('matching.run.start')} loading={isBusy} onPress={start} />}
    >
      {showsTop && (
        <View
          className={`border-b border-line bg-surface px-4 py-2 ${wide ? 'flex-row items-center gap-6' : 'flex-col-reverse gap-2'}`}
        >
          <View className={wide ? 'w-[428px]' : 'w-full'}>
            <SegmentedTabs
              label={t('matching.views')}
              options={tabs.map((value) => ({ value, label: t(`matching.tab.${value}`) }))}
              value={tab}
              onChange={showTab}
            />
          </View>
          <View className={wide ? 'flex-1' : 'w-full'}>{run !== undefined && <RunStatus run={run} />}</View>
        </View>
      )}
      <Pane language={language} filter={filter} />
    </Screen>
  )
}
