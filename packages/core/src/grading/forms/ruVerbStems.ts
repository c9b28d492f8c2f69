import { join } from './ruSpelling'

/** What all of a verb's forms are built from. */
export interface VerbStems {
  /** The "I" form of the present, or of the perfective future. */
  first: string
  /** The familiar "you" form. */
  second: string
  /** The masculine and the feminine past. */
  past: [string, string]
  imperative?: string
}

/**
 * Roots that the infinitive does not predict, each good behind any prefix:
 * infinitive, "I" form, "you" form, and where needed the two pasts and the imperative.
 */
const IRREGULAR_ROOTS = `
быть буду будешь,дать дам дашь дал дала дай,создать создам создашь создал создала создай,
есть ем ешь ел ела ешь,хотеть хочу хочешь,бежать бегу бежишь бежал бежала беги,
идти иду идёшь шёл шла,йти йду йдёшь шёл шла,прийти приду придёшь пришёл пришла,
выйти выйду выйдешь вышел вышла,ехать еду едешь ехал ехала езжай,мочь могу можешь мог могла,
печь пеку печёшь пёк пекла,течь теку течёшь тёк текла,влечь влеку влечёшь влёк влекла,
лечь лягу ляжешь лёг легла ляг,жечь жгу жжёшь жёг жгла,сжечь сожгу сожжёшь сжёг сожгла,
беречь берегу бережёшь берёг берегла,пренебречь пренебрегу пренебрежёшь пренебрёг пренебрегла,
речь реку речёшь рёк рекла,сечь секу сечёшь сёк секла,стричь стригу стрижёшь стриг стригла,
нести несу несёшь нёс несла,вести веду ведёшь вёл вела,везти везу везёшь вёз везла,
расти расту растёшь рос росла,пасти пасу пасёшь пас пасла,трясти трясу трясёшь тряс трясла,
цвести цвету цветёшь цвёл цвела,мести мету метёшь мёл мела,плести плету плетёшь плёл плела,
брести брету бретёшь брёл брела,блюсти блюду блюдёшь блюл блюла,ползти ползу ползёшь полз ползла,
грызть грызу грызёшь грыз грызла,лезть лезу лезешь лез лезла,сесть сяду сядешь сел села,
класть кладу кладёшь клал клала,красть краду крадёшь крал крала,пасть паду падёшь пал пала,
клясть кляну клянёшь клял кляла,честь чту чтёшь чёл чла,шибить шибу шибёшь шиб шибла,
мереть мру мрёшь мер мерла,тереть тру трёшь тёр тёрла,вытереть вытру вытрешь вытер вытерла,
стереть сотру сотрёшь стёр стёрла,переть пру прёшь пер перла,
пить пью пьёшь,бить бью бьёшь,лить лью льёшь,шить шью шьёшь,вить вью вьёшь,
мыть мою моешь,крыть крою кроешь,рыть рою роешь,выть вою воешь,петь пою поёшь,брить брею бреешь,
жить живу живёшь,плыть плыву плывёшь,гнить гнию гниёшь,стать стану станешь,деть дену денешь,
стыть стыну стынешь,стрять стряну стрянешь,брать беру берёшь,разобрать разберу разберёшь,
звать зову зовёшь,ждать жду ждёшь,рвать рву рвёшь,врать вру врёшь,ткать тку ткёшь,
лгать лгу лжёшь,слать шлю шлёшь,гнать гоню гонишь,спать сплю спишь,взять возьму возьмёшь,
понять пойму поймёшь,занять займу займёшь,нанять найму наймёшь,принять приму примешь,
снять сниму снимешь,поднять подниму поднимешь,обнять обниму обнимешь,отнять отниму отнимешь,
начать начну начнёшь,жать жму жмёшь,сжать сожму сожмёшь,бороть борю борешь,колоть колю колешь,
писать пишу пишешь,казать кажу кажешь,вязать вяжу вяжешь,резать режу режешь,лизать лижу лижешь,
мазать мажу мажешь,чесать чешу чешешь,искать ищу ищешь,рыскать рыщу рыщешь,плакать плачу плачешь,
прятать прячу прячешь,шептать шепчу шепчешь,махать машу машешь,драть деру дерёшь,обогнать обгоню обгонишь,
бормотать бормочу бормочешь,щекотать щекочу щекочешь,грохотать грохочу грохочешь,
лепетать лепечу лепечешь,колебать колеблю колеблешь,смеять смею смеёшь,надеять надею надеешь,
таять таю таешь,лаять лаю лаешь,сеять сею сеешь,жевать жую жуёшь,воевать воюю воюешь,
плевать плюю плюёшь,основать осную оснуёшь,здоровать здороваю здороваешь,стонать стону стонешь,
щебетать щебечу щебечешь,счесть сочту сочтёшь счёл сочла,достичь достигну достигнешь достиг достигла`

const ROOTS = new Map(
  IRREGULAR_ROOTS.split(',').map((row) => {
    const [infinitive = '', ...parts] = row.trim().split(' ')
    return [infinitive, parts]
  }),
)

const PREFIXES =
  /^(?:(?:в|вз|из|над|об|от|под|пред|раз|с)[оъ]?|вы|во[зс]|до|за|ис|на|о|пере|по|пр[еио]|рас|у)*$/

/** Verbs in -еть and -ать that take the endings of verbs in -ить. */
const SECOND_CONJUGATION =
  /(?:(?:вид|смотр|сид|лет|вис|терп|гор|свист|храп|хрип|шелест|киш|шум|блест|верт|обид|гляд|звен|кип|грем)еть|(?:слыш|дыш|держ|леж|дрож|крич|молч|ворч|торч|стуч|звуч|рыч)ать|(?:сто|бо)ять)$/

/** Roots whose т becomes щ, not ч. */
const SLAVONIC_ROOTS = /(?:прет|врат|обрат|щит|крат|посет|свят|хит|поглот|плот|мут|щут|освет)$/

/** Verbs in -нуть that lose the suffix in the past. */
const LOSES_NU = /(?:чез|вык|гиб|ник|стиг|мёрз|сох|пах|верг|торг|гас|мок)нуть$/

// prettier-ignore
const MUTATIONS: [RegExp, string][] = [
  [/ст$/, 'щ'], [/т$/, 'ч'], [/[дз]$/, 'ж'], [/с$/, 'ш'], [/[бвмпф]$/, '$&л'],
]

function mutate(stem: string): string {
  if (SLAVONIC_ROOTS.test(stem)) return `${stem.slice(0, -1)}щ`
  const mutation = MUTATIONS.find(([pattern]) => pattern.test(stem))
  return mutation ? stem.replace(mutation[0], mutation[1]) : stem
}

function regularPresent(infinitive: string): [string, string] {
  const stem = infinitive.slice(0, -3)
  if (infinitive.endsWith('ить') || SECOND_CONJUGATION.test(infinitive))
    return [join(mutate(stem), 'ю'), `${stem}ишь`]
  if (infinitive.endsWith('нуть')) return [`${stem}у`, `${stem}ешь`]
  if (/(?:да|ста|зна)вать$/.test(infinitive))
    return [`${stem.slice(0, -1)}ю`, `${stem.slice(0, -1)}ёшь`]
  const base = /(?:о|[цчш]е)вать$/.test(infinitive)
    ? `${stem.slice(0, -2)}у`
    : infinitive.slice(0, -2)
  return [`${base}ю`, `${base}ешь`]
}

/** Regular verbs that only look like a prefix and an irregular root. */
const LOOK_ALIKES = /(?:[уе]ждать|бождать|обожать|вождать|добрить)$/

function irregularStems(infinitive: string, past: VerbStems['past']): VerbStems | undefined {
  if (LOOK_ALIKES.test(infinitive)) return undefined
  for (let start = 0; start < infinitive.length; start++) {
    const prefix = infinitive.slice(0, start)
    const parts = ROOTS.get(infinitive.slice(start))
    if (!parts || !PREFIXES.test(prefix)) continue
    const [first = '', second = '', masculine, feminine, imperative] = parts.map((part) => {
      // A perfective's вы- takes the stress, and ё needs it.
      if (prefix === 'вы') return prefix + part.replace('ё', 'е')
      return /^.ь/.test(part) && /[бвдзст]$/.test(prefix) ? `${prefix}о${part}` : prefix + part
    })
    const short = second.match(/ь[её]шь$/) ? `${infinitive.slice(0, -3)}ей` : undefined
    return {
      first,
      second,
      past: masculine && feminine ? [masculine, feminine] : past,
      imperative: imperative ?? short,
    }
  }
  return undefined
}

/** The stems of an infinitive that has no -ся. */
export function verbStems(infinitive: string): VerbStems {
  const base = infinitive.slice(0, LOSES_NU.test(infinitive) ? -4 : -2)
  const past: VerbStems['past'] = [LOSES_NU.test(infinitive) ? base : `${base}л`, `${base}ла`]
  const [first, second] = regularPresent(infinitive)
  const imperative = /авать$/.test(infinitive) ? `${base}й` : undefined
  return irregularStems(infinitive, past) ?? { first, second, past, imperative }
}
