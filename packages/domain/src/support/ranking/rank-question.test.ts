import { describe, expect, test } from 'vitest'
import { questionTopics } from '../question-topics'
import { rankQuestion } from './rank-question'

describe('ranking a question', () => {
  test('other work goes on while the first call trains', async () => {
    let turns = 0
    const timer = setInterval(() => turns++)
    const { topics } = await rankQuestion(['Hello'])
    clearInterval(timer)
    expect(turns).toBeGreaterThan(1)
    expect([...topics].sort()).toEqual([...questionTopics].sort())
  }, 30_000)

  test.each([
    ['credit', 'Will the university give me ECTS credits for this?'],
    ['partner_silent', 'ma partenaire ne repond plus depuis 10 jours'],
    ['exam', 'Ich habe bald eine muendliche Pruefung in Spanisch'],
    ['where_to_meet', 'hay algun sitio en la facultad donde podamos reunirnos'],
    ['technical', 'i forgto my pasword'],
    ['skill_tips', 'how to imporve my pronuncation'],
  ])('finds %s in "%s"', async (topic, message) => {
    const { topics, ...verdict } = await rankQuestion([message])
    expect({ first: topics[0], ...verdict }).toEqual({ first: topic, isRecognised: true, isUrgent: false })
  })

  test.each([
    ['pause', ['Hi!', 'Thanks so much for your help last week', 'could I take a break until May', 'thank you!']],
    ['change_partner', ['Bonjour', 'merci beaucoup, est-ce que je pourrais changer de binôme ?']],
    ['leaving', ['Vielen Dank für alles!', 'Ich möchte mich vom Programm abmelden.', 'Liebe Grüße']],
    ['thanks', ['Hola', 'muchas gracias por todo!']],
  ])('puts %s first among greetings and thanks', async (topic, messages) => {
    expect((await rankQuestion(messages)).topics[0]).toBe(topic)
  })

  test.each([
    '',
    '👍',
    '???',
    'Hello!',
    'ok',
    'Hallo, ich habe mal eine Frage',
    'Is there a bus to the airport?',
    '你好',
  ])('does not recognise "%s"', async (message) => {
    expect(await rankQuestion([message])).toMatchObject({ isRecognised: false, isUrgent: false })
  })

  test.each([
    ['safety', 'my tandem is harrassing me'],
    ['safety', 'er wartet jeden Abend vor meinem Wohnheim und ich habe Angst'],
    ['wellbeing', 'je pleure tout le temps et je ne sors plus de mon lit'],
    ['wellbeing', 'ya no le veo sentido a la vida'],
  ])('marks %s in "%s", also among ordinary questions', async (topic, message) => {
    const alone = await rankQuestion([message])
    expect([alone.isUrgent, alone.topics[0]]).toEqual([true, topic])

    const buried = await rankQuestion(['How many credits do I get?', message, 'Can we book a room? The app crashes.'])
    expect(buried.isUrgent).toBe(true)
    expect(buried.topics.slice(0, 3)).toContain(topic)
  })

  test('reads only the two ends of a very long text', async () => {
    const padding = 'Where can we meet? '.repeat(5000)
    const alarm = 'He threatened me'
    expect((await rankQuestion([alarm, padding])).isUrgent).toBe(true)
    expect((await rankQuestion([padding, alarm])).isUrgent).toBe(true)
    expect((await rankQuestion([padding, alarm, padding])).isUrgent).toBe(false)
  })
})
