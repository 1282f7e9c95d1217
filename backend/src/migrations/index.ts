import * as accounts from './001-accounts'
import * as tandems from './002-tandems'
import * as conversations from './003-conversations'
import * as matching from './004-matching'
import * as support from './005-support'
import * as calls from './006-calls'
import * as notebook from './007-notebook'
import * as placement from './008-placement'
import * as reports from './009-reports'
import * as sheets from './010-sheets'
import * as events from './011-events'
import * as settings from './012-settings'
import * as seatsByLanguage from './013-seats-by-language'
import * as searchRule from './014-search-rule'
import * as writeReceipts from './015-write-receipts'
import * as blocks from './016-blocks'
import * as reportHistory from './017-report-history'
import * as firstProposed from './018-first-proposed'
import * as supportMarks from './019-support-marks'
import * as notebookWrites from './020-notebook-writes'
import * as localeAndPreferredName from './024-locale-and-preferred-name'
import type { Migration } from './schema'

/** Once released, a migration never changes: add a new one at the end. */
export const migrations: Migration[] = [
  { name: '001-accounts', up: accounts.up },
  { name: '002-tandems', up: tandems.up },
  { name: '003-conversations', up: conversations.up },
  { name: '004-matching', up: matching.up },
  { name: '005-support', up: support.up },
  { name: '006-calls', up: calls.up },
  { name: '007-notebook', up: notebook.up },
  { name: '008-placement', up: placement.up },
  { name: '009-reports', up: reports.up },
  { name: '010-sheets', up: sheets.up },
  { name: '011-events', up: events.up },
  { name: '012-settings', up: settings.up },
  { name: '013-seats-by-language', up: seatsByLanguage.up },
  { name: '014-search-rule', up: searchRule.up },
  { name: '015-write-receipts', up: writeReceipts.up },
  { name: '016-blocks', up: blocks.up },
  { name: '017-report-history', up: reportHistory.up },
  { name: '018-first-proposed', up: firstProposed.up },
  { name: '019-support-marks', up: supportMarks.up },
  { name: '020-notebook-writes', up: notebookWrites.up },
  { name: '024-locale-and-preferred-name', up: localeAndPreferredName.up },
]
