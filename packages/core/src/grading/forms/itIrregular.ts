// Each row starts with the end of an infinitive, so that it serves that verb's compounds too.
// The first row that fits wins, and a leading ^ fits only the whole verb.

export const PRESENTS = [
  '^essere sono sei è siamo siete sono',
  '^avere ho hai ha abbiamo avete hanno',
  '^andare vado vai va andiamo andate vanno',
  '^dare do dai dà diamo date danno',
  '^stare sto stai sta stiamo state stanno',
  '^facere faccio fai fa facciamo fate fanno',
  'facere faccio fai fà facciamo fate fanno',
  'dicere dico dici dice diciamo dite dicono',
  'sapere so sai sa sappiamo sapete sanno',
  'potere posso puoi può possiamo potete possono',
  'volere voglio vuoi vuole vogliamo volete vogliono',
  'dovere devo devi deve dobbiamo dovete devono',
  'venire vengo vieni viene veniamo venite vengono',
  'tenere tengo tieni tiene teniamo tenete tengono',
  'manere mango mani mane maniamo manete mangono',
  'ponere pongo poni pone poniamo ponete pongono',
  'traere traggo trai trae traiamo traete traggono',
  'valere valgo vali vale valiamo valete valgono',
  'salire salgo sali sale saliamo salite salgono',
  'gliere lgo gli glie gliamo gliete lgono',
  'spegnere spengo spegni spegne spegniamo spegnete spengono',
  'uscire esco esci esce usciamo uscite escono',
  'morire muoio muori muore moriamo morite muoiono',
  'sedere siedo siedi siede sediamo sedete siedono',
  'acere accio aci ace acciamo acete acciono',
  'cuocere cuocio cuoci cuoce cuociamo cuocete cuociono',
  'cucire cucio cuci cuce cuciamo cucite cuciono',
  'riempire riempio riempi riempie riempiamo riempite riempiono',
  'piere pio pi pie piamo pite piono',
  'apparire appaio appari appare appariamo apparite appaiono',
  'comparire compaio compari compare compariamo comparite compaiono',
  '^parere paio pari pare paiamo parete paiono',
  '^udire odo odi ode udiamo udite odono',
]

/** The stem of the future and the conditional. */
export const FUTURES = (
  '^essere sar,^avere avr,^andare andr,^dare dar,^stare star,sapere sapr,potere potr,volere vorr,' +
  'dovere dovr,venire verr,tenere terr,manere marr,valere varr,^bere berr,^vedere vedr,' +
  'rivedere rivedr,cadere cadr,vivere vivr,godere godr,^parere parr'
).split(',')

/** Subjunctives that the present does not give, with what else these verbs have of their own. */
export const OTHER_FORMS = [
  '^essere sia siate siano sii ero eri era eravamo eravate erano fui fu furono fossi fosse fossero',
  '^avere abbia abbiate abbiano abbi',
  '^sapere sappia sappiate sappiano sappi',
  '^dovere debba debbano',
  "^andare vada vadano va'",
  "^dare dia diano da' diedi diede diedero dessi desse dammi",
  "^stare stia stiano sta' stetti stette stettero stessi stesse",
  "^fare faccia facciano fa' fammi fallo",
  "^dire dica dicano di' dimmi dillo",
]

/** The participle (- where there is none), and the stem of a strong remote past. */
export const IRREGULAR_PASTS = (
  '^essere stato,^avere avuto ebb,facere fatto fec,dicere detto diss,bevere bevuto bevv,' +
  'ducere dotto duss,ponere posto pos,traere tratto trass,sapere saputo sepp,volere voluto voll,' +
  'venire venuto venn,tenere tenuto tenn,manere masto mas,valere valso vals,gliere lto ls,' +
  'spegnere spento spens,morire morto,acere aciuto acqu,cuocere cotto coss,nascere nato nacqu,' +
  'conoscere conosciuto conobb,crescere cresciuto crebb,vivere vissuto viss,scrivere scritto scriss,' +
  'provvedere provveduto provvid,vedere visto vid,cadere caduto cadd,chiedere chiesto chies,' +
  'succedere successo success,concedere concesso concess,perdere perso pers,ardere arso ars,' +
  'mordere morso mors,spondere sposto spos,scondere scosto scos,fondere fuso fus,' +
  'vendere venduto,splendere -,^pendere -,endere eso es,pandere panso pans,prudere -,' +
  'stridere -,idere iso is,udere uso us,adere aso as,plodere ploso plos,rodere roso ros,' +
  'mettere messo mis,riflettere riflettuto,nettere nesso,cutere cusso cuss,scuotere scosso scoss,' +
  'correre corso cors,rompere rotto rupp,muovere mosso moss,primere presso press,' +
  'sumere sunto suns,sistere sistito,vincere vinto vins,torcere torto tors,restringere ristretto restrins,stringere stretto strins,' +
  'ngere nto ns,stinguere stinto stins,ggere tto ss,dirigere diretto diress,esigere -,' +
  'redigere redatto redass,divergere -,mergere merso mers,spargere sparso spars,orgere orto ors,' +
  'volgere volto vols,evolvere evoluto,solvere solto sols,pellere pulso puls,aprire aperto,' +
  'coprire coperto,ffrire fferto,apparire apparso apparv,comparire comparso comparv,' +
  '^parere parso parv,competere -,seppellire sepolto'
).split(',')

/** Verbs in -ire that take no -isc-. */
export const WITHOUT_ISC =
  /(aprire|coprire|ffrire|dormire|^(ri)?partire|sentire|seguire|^servire|vestire|vertire|fuggire|bollire|mentire|pentire|applaudire|assorbire|nutrire)$/
