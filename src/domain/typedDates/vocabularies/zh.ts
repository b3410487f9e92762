import type { Vocabulary } from '../vocabulary';
import {
  DAY_AFTER_TOMORROW,
  THIS_MORNING,
  TODAY,
  TOMORROW,
  TONIGHT,
  UNSUPPORTED,
  listHanNumerals,
} from './common';

const WEEK = '(周|週|星期|礼拜|禮拜)';

export const zh: Vocabulary = {
  numbers: { ...listHanNumerals(), 2: '[二两兩]' },
  // The Chinese locale of chrono-node does not tag its relative dates, which depend on the host zone.
  months: ['一', '二', '三', '四', '五', '六', '七', '八', '九', '十', '十一', '十二'],
  weekdays: ['一', '二', '三', '四', '五', '六', '[日天]'].map((day) => WEEK + day),
  dayParts: {
    dawn: '凌晨',
    morning: '早上|早晨|上午|清晨|一早',
    noon: '中午',
    afternoon: '下午|午后',
    evening: '傍晚|晚上|晚间',
    night: '夜里|夜间|深夜|半夜',
  },
  times: {
    '{hour} [点點]半': { minute: 30 },
    '{hour} [点點]一刻': { minute: 15 },
    '{hour} [点點]三刻': { minute: 45 },
    '{hour} [点點时時] 零?{minute} 分': {},
    '{hour} [点點](?=\\d\\d|[二三四五]?十){minute}': {},
    '{hour} [点點][钟鐘]?': {},
    '(?=\\d){hour} [时時]': {},
  },
  durations: {
    '半[个個]?(小[时時]|钟头)': { minuteCount: 30 },
    一刻钟: { minuteCount: 15 },
    '{hourCount} [个個]半(小[时時]|钟头)': { minuteCount: 30 },
    '{hourCount} [个個]?(小[时時]|钟头)( {minuteCount} 分[钟鐘]?)?': {},
    '{minuteCount} 分[钟鐘]?': {},
    '{dayCount} 天': {},
    [`{weekCount} [个個]?${WEEK}`]: {},
    半年: { monthCount: 6 },
    '{monthCount} [个個]月': {},
    '{yearCount} 年': {},
  },
  phrases: {
    '今[天日]': TODAY,
    '今[晚夜]': TONIGHT,
    '今[早晨]': THIS_MORNING,
    '明[天日]': TOMORROW,
    '明[早晨]': { ...TOMORROW, dayPart: 'morning' },
    明晚: { ...TOMORROW, dayPart: 'night' },
    '[后後]天': DAY_AFTER_TOMORROW,
    '大[后後]天': { dayCount: 3 },
    '{dayPart}': { position: 'besideFragment' },
    '早(?= (\\d|[五六七八九十]+[点點]))': { dayPart: 'morning', position: 'besideFragment' },
    '晚(?= (\\d|[五六七八九十][一二]?[点點]))': { dayPart: 'evening', position: 'besideFragment' },
    [`[这這本][个個]?({weekday}|${WEEK})`]: { occurrence: 'current' },
    [`下[个個]?({weekday}|${WEEK})`]: { weekOffset: 1 },
    [`下下[个個]?({weekday}|${WEEK})`]: { weekOffset: 2 },
    '([这這][个個]|本)月': { monthOffset: 0, position: 'beforeTime' },
    '下[个個]?月': { monthOffset: 1 },
    今年: { yearOffset: 0, position: 'beforeTime' },
    明年: { yearOffset: 1, position: 'beforeTime' },
    '({year} 年 )?({month}|{monthName}) 月 {day}( [日号號])?': {},
    '(?=\\d){day} [日号號]': {},
    '{duration}[以之]?[后後]|再?[过過] {duration}': {},
    '{localTime}': {},
    '午夜|零[点點]': { hour: 24 },
    [`昨[天日晚]|前天|去年|(?<![早晚马])上[个個]?({weekday}|${WEEK}|月)|{duration}[以之]?前`]:
      UNSUPPORTED,
    [`每[个個]?({weekday}|${WEEK}|[天日晚早月年])|天天|工作日|[这這本下]?[个個]?[周週]末|月[底初]|农历`]:
      UNSUPPORTED,
  },
  prefixes: ['(?<![现正实存])在|(?<![关对由属终])于|大约|大概|最晚|截止到?'],
  suffixes: ['左右|[之以]前|前(?![往台去端来])|整(?![理改合顿])|的时候'],
  infixes: ['的'],
  blockingPrefixes: ['每个?|从|自|月|第'],
  blockingSuffixes: ['(?<![点半分\\d])的|[到至] \\d+|以来'],
  exclusions: [
    // 一点 also means "a little", and 点 also counts items.
    '(?<![午晨上天日号十今明周期拜][一二三四五六]?|今晚|明晚)一[点點](?![半钟鐘\\d])|一点[点儿]',
    '[\\d一二两三四五六七八九十]{1,2}点(建议|意见|要求|想法|看法|内容|原因|问题|注意|理由|体会|心得|总结|之间|一线|水|式|[一二三四五六七八九](?![十刻分起]))|(第|这|那|几)[\\d一二两三四五]点',
    '今日(头条|说法|美国)|明日(方舟|之子|之后)|明天会更好|黑色星期五|电影后天|后天性|[一二两三\\d]周[一二三四五六](次|天|练)|周[一二三四五六]次|周日历|周天[子成]|周六福',
    '\\d+ [号號](线|楼|门|房|电池|机|院|口|馆|厅|床|桌|位|车|店|窗|球|字|文件|会议室|出口|柜|航站楼|公路|病房|站台)|(路|街|巷|弄|第)\\d+[号號]|\\d+日游',
  ],
};
