import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fold, searchable, searchFor } from './search'

const finds = (search, text) => searchFor(search)(searchable(text))

test.each([
  ['מטבח', 'מִטְבָּח'],
  ['צה"ל', 'צה״ל'],
  ['joerg', 'Jörg'],
  ['jorg', 'Jo\u0308rg'],
  ['Soeren Aagaard', 'Søren Ågård'],
  ['Djokovic', 'Đoković'],
  ['marie-claire', 'Marie Claire'],
  ['email', 'E‑Mail'],
  ['oneil', 'O’Neil'],
  ['l´ecole', "l'école"],
  ['Wörterbuch', 'Wör\u00adter\u00adbuch'],
  ['istanbul oeuvre', 'İSTANBUL   Œuvre'],
  ['οδος', 'ΟΔΌΣ'],
  ['еще', 'ещё'],
  ['احمد', 'أَحْمَـــد'],
  ['كتاب علي', 'کتاب علی'],
  ['مدرسه', 'مدرسة'],
  ['میخواهم', 'می\u200cخواهم'],
  ['12 34 56 78', '١٢ ۳۴ ५६ ๗๘'],
  ['जरूर हूं', 'ज़रूर हूँ'],
  ['こーひー', 'ｺｰﾋｰ'],
  ['room 12', 'ＲＯＯＭ　１２'],
  ['tieng viet', 'Tiếng Việt'],
  ['❤', '❤\ufe0f'],
])('%s and %s find each other', (one, other) => {
  expect([finds(one, other), finds(other, one)]).toEqual([true, true])
})

test.each(['"visa"', '„Visa“', '« visa »', '「visa」', 'visa?', '¿visa ?', '(visa), my'])(
  '%s finds a word',
  (search) => {
    expect(finds(search, 'My visa came')).toBe(true)
  },
)

test.each([
  ['joe', 'John'],
  ['sue', 'Susan'],
  ['かき', 'かぎ'],
  ['가', '각'],
  ['कम', 'काम'],
  ['ขาว', 'ข้าว'],
  [':)', 'no smile'],
  ['10:30', '30 at 10'],
  ['visa form', 'visa'],
])('%s does not find %s', (search, text) => {
  expect(finds(search, text)).toBe(false)
})

test('any text is found by itself, composed or decomposed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(fold(text.normalize('NFC'))).toBe(fold(text.normalize('NFD')))
      expect(finds(text.normalize('NFD'), text)).toBe(true)
    }),
    { seed: 1, numRuns: 500 },
  )
})
