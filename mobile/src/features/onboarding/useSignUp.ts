import { domainMismatch, Email, type University } from '@tandem/domain/accounts/account'
import { SignUp } from '@tandem/domain/accounts/contract'
import type { RouteInput } from '@tandem/domain/api/routes'
import { Refusal } from '@tandem/domain/common/refusal'
import { SLOT_COUNT } from '@tandem/domain/profiles/traits'
import { useEffect, useState } from 'react'
import { create } from 'zustand'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { currentLocale } from '@/i18n'
import { inWords } from '@/i18n/format'
import { withDeviceKey } from '@/services/deviceKey'
import { startSession, useSessionStore } from '@/stores/session'
import { askForLevels } from './levelQuestions'

const steps = [
  { name: 'account', fields: ['displayName', 'preferredName', 'email', 'password'] },
  { name: 'languages', fields: ['nativeLanguages', 'targetLanguages'] },
  { name: 'goals', fields: ['goals', 'interests'] },
  { name: 'availability', fields: ['availability'] },
  { name: 'meeting', fields: ['mode', 'bio'] },
] as const

const blank: Omit<SignUp, 'universityId'> = {
  displayName: '',
  preferredName: '',
  email: '',
  password: '',
  nativeLanguages: [],
  targetLanguages: [],
  goals: [],
  interests: [],
  availability: Array.from({ length: SLOT_COUNT }, () => 0),
  mode: 'both',
  bio: '',
}

/**
 * Outlives the screen, so that going back to Welcome loses only the password: someone else may be next at this device.
 * In memory only, and gone once anyone signs in.
 */
const draft = create<Partial<SignUp>>(() => blank)
useSessionStore.subscribe(({ session }) => session && draft.setState(blank, true))

export type Application = RouteInput<'signUp'>

export const useSignUpWrite = (onError: (error: Error) => unknown) =>
  useWrite('signUp', {
    onSuccess(session, { targetLanguages }) {
      askForLevels(targetLanguages)
      return startSession(session)
    },
    onError,
  })

const asksForCode = (error: Error | null) => error instanceof Refusal && error.details.field === 'code'

export function useSignUp(university: University) {
  const [index, setIndex] = useState(0)
  const form = useSchemaForm(SignUp, { ...draft.getState(), universityId: university.id })
  const { subscribe, clearErrors } = form
  const step = steps[index]!
  const isLast = index === steps.length - 1

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name, type }) {
          draft.setState({ ...values, password: '' })
          if (name && type === 'change') clearErrors(name as keyof SignUp)
        },
      }),
    [subscribe, clearErrors],
  )

  const signUp = useSignUpWrite((error) => {
    if (asksForCode(error)) return
    const field = form.showRefusal(error)
    const faulty = steps.findIndex(({ fields }) => fields.some((one) => one === field))
    if (faulty >= 0) setIndex(faulty)
  })

  function checkDomain(): boolean {
    const email = Email.safeParse(form.getValues('email'))
    const mismatch = email.success ? domainMismatch(email.data, university) : undefined
    if (mismatch) form.setError('email', { message: inWords(mismatch) }, { shouldFocus: true })
    return !mismatch
  }

  async function next() {
    const checks = [await form.trigger(step.fields, { shouldFocus: true }), checkDomain()]
    if (checks.includes(false)) return
    if (isLast)
      await form.handleSubmit(async (values) =>
        signUp.mutate(await withDeviceKey({ ...values, locale: currentLocale() })),
      )()
    else setIndex(index + 1)
  }

  const previous = index > 0 ? () => setIndex(index - 1) : undefined
  return {
    form,
    step: step.name,
    number: index + 1,
    total: steps.length,
    isLast,
    next,
    previous,
    saving: signUp.isPending,
    /** An application that goes through only with a code, since an unconfirmed account has its address. */
    awaitingCode: asksForCode(signUp.error) ? signUp.variables : undefined,
    giveUpCode: signUp.reset,
  }
}
