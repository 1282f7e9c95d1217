// Opening hours often stand right beside a number, and must not be dialled with it.
const ALL_DAY = /\b24 ?(\/ ?(7|24)|-?(h|hours?|hrs|heures|horas|std|stunden))\b/gi
const TIMES = /\b\d{1,2}([:h]\d\d|(\.\d\d)? ?- ?\d{1,2}(\.\d\d| ?(h|uhr|[ap]m))|[ap]m|[hj])\b/gi

const NUMBER = /(\(\+\d{1,3}\) ?|\+\d{1,3} ?)?(\(\d{1,5}\) ?|0\d{1,4} ?\/ ?)?\d+([ .-]\d+)*/g
const FEWEST_DIGITS = 7
const MOST_DIGITS = 15

/** The phone numbers in a text. A shorter one might be a room, a postcode or an extension, and is left out. */
export function phoneNumbersIn(text: string): { written: string; dialled: string }[] {
  const plain = text.replace(/[\u00a0\u202f]/g, ' ').replace(/[\u2010-\u2013]/g, '-')
  const candidates = plain.replace(ALL_DAY, ';').replace(TIMES, ';').match(NUMBER) ?? []
  return [...new Set(candidates)].flatMap((written) => {
    const isInternational = written.includes('+')
    const digits = (isInternational ? written.replace('(0)', '') : written).replace(/\D/g, '')
    if (digits.length < FEWEST_DIGITS || digits.length > MOST_DIGITS) return []
    return [{ written, dialled: isInternational ? `+${digits}` : digits }]
  })
}
