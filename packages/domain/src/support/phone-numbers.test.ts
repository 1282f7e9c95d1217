import { expect, test } from 'vitest'
import { phoneNumbersIn } from './phone-numbers'

test.each([
  ['Campus Security, 01632 960 999 (24/7)', ['01632960999']],
  ['Call (202) 555-0100 24 hours a day, or 555 0101 9am to 5pm', ['2025550100', '5550101']],
  ['Sécurité : 01\u00a099\u00a000\u00a012\u00a024 24h/24, ou 01.99.00.12.34 7j/7', ['0199001224', '0199001234']],
  ['Wache +49 (0)30 23125-100 8–18 Uhr, sonst 030 / 23125 101', ['+493023125100', '03023125101']],
  ['Seguridad (+34) 900 00 00 00 9:00-17:00', ['+34900000000']],
  ['555 0100 / 555 0101', ['5550100', '5550101']],
  ['Room 112, 10115 Berlin, 09.00-17.00, extension 4444', []],
])('the phone numbers in "%s"', (text, dialled) => {
  expect(phoneNumbersIn(text).map((number) => number.dialled)).toEqual(dialled)
})
