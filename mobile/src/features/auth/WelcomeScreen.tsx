import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Logo } from '@/components/Logo'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { Heading, Text } from '@/components/Text'
import { LocalePicker } from '@/features/locale/LocalePicker'
import { useSessionStore } from '@/stores/session'
import { ContactNote } from './components/ContactNote'
import { UniversityChoice } from './components/UniversityChoice'
import { useChosenUniversity, useUniversities } from './hooks'

export function WelcomeScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const universities = useUniversities()
  const chosen = useChosenUniversity(({ university }) => university)
  const expired = useSessionStore((state) => state.expired)
  const [triedTooEarly, setTriedTooEarly] = useState(false)

  const signUp = () =>
    chosen ? router.push({ pathname: '/sign-up', params: { university: chosen.id } }) : setTriedTooEarly(true)

  const footer = (
    <>
      {triedTooEarly && !chosen && <Banner tone="danger" message={t('auth.welcome.chooseFirst')} />}
      <Button label={t('auth.createAccount')} onPress={signUp} />
      <Button label={t('auth.signIn')} variant="outline" onPress={() => router.push('/sign-in')} />
    </>
  )
  return (
    <Screen footer={footer}>
      <View className="flex-row justify-end">
        <LocalePicker as="chip" />
      </View>
      {expired && <Banner tone="warning" message={t('auth.expired')} />}
      <View className="items-center gap-2 pb-2">
        <Logo size={88} />
        <Text variant="heading" tone="info">
          {t('navigation.appName')}
        </Text>
        <Heading level={1} variant="display" className="max-w-xs text-center">
          {t('auth.welcome.title')}
        </Heading>
        <Text tone="muted" className="max-w-sm text-center">
          {t('auth.welcome.pitch')}
        </Text>
      </View>
      <Heading>{t('auth.welcome.choose')}</Heading>
      <QueryState query={universities}>{() => <UniversityChoice universities={universities.items} />}</QueryState>
      {chosen && <ContactNote />}
    </Screen>
  )
}
