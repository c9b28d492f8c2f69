/** What the endings and a change of vowel do not give. Lists run from yo to ellos. */
export interface SpanishIrregularity {
  first?: string
  present?: string
  subjunctive?: string
  /** A stem with the unstressed endings -e and -o. */
  strongStem?: string
  preterite?: string
  imperfect?: string
  futureStem?: string
  command?: string
  gerund?: string
  participle?: string
}

const WAS = 'fui fuiste fue fuimos fuisteis fueron'

/** The first group is the prefix that a compound such as proponer puts before every form. */
// prettier-ignore
export const SPANISH_IRREGULARS: [RegExp, SpanishIrregularity][] = [
  [/^()ser$/, { present: 'soy eres es somos sois son', subjunctive: 'sea seas sea seamos seáis sean', preterite: WAS, imperfect: 'era eras era éramos erais eran', command: 'sé' }],
  [/^()ir$/, { present: 'voy vas va vamos vais van', subjunctive: 'vaya vayas vaya vayamos vayáis vayan', preterite: WAS, imperfect: 'iba ibas iba íbamos ibais iban', command: 've', gerund: 'yendo' }],
  [/^()estar$/, { present: 'estoy estás está estamos estáis están', subjunctive: 'esté estés esté estemos estéis estén', strongStem: 'estuv' }],
  [/^()haber$/, { present: 'he has ha hemos habéis han', subjunctive: 'haya hayas haya hayamos hayáis hayan', strongStem: 'hub', futureStem: 'habr' }],
  [/^()dar$/, { present: 'doy das da damos dais dan', subjunctive: 'dé des dé demos deis den', preterite: 'di diste dio dimos disteis dieron' }],
  [/^()ver$/, { present: 'veo ves ve vemos veis ven', preterite: 'vi viste vio vimos visteis vieron', imperfect: 'veía veías veía veíamos veíais veían', participle: 'visto' }],
  [/^(pre)ver$/, { present: 'veo vés vé vemos véis vén', imperfect: 'veía veías veía veíamos veíais veían', participle: 'visto' }],
  [/^()saber$/, { first: 'sé', subjunctive: 'sepa sepas sepa sepamos sepáis sepan', strongStem: 'sup', futureStem: 'sabr' }],
  [/^()oír$/, { present: 'oigo oyes oye oímos oís oyen' }],
  [/^()freír$/, { present: 'frío fríes fríe freímos freís fríen', subjunctive: 'fría frías fría friamos friais frían', preterite: 'freí freíste frio freímos freísteis frieron', gerund: 'friendo', participle: 'frito' }],
  [/^()piar$/, { preterite: 'pie piaste pio piamos piasteis piaron' }],
  [/^(son|)reír$/, { present: 'río ríes ríe reímos reís ríen', subjunctive: 'ría rías ría riamos riais rían', preterite: 'reí reíste rio reímos reísteis rieron', gerund: 'riendo' }],
  [/^(.*)tener$/, { first: 'tengo', strongStem: 'tuv', futureStem: 'tendr', command: 'ten' }],
  [/^(.*)venir$/, { first: 'vengo', strongStem: 'vin', futureStem: 'vendr', command: 'ven' }],
  [/^(.*)poner$/, { first: 'pongo', strongStem: 'pus', futureStem: 'pondr', command: 'pon', participle: 'puesto' }],
  [/^(des|)hacer$/, { first: 'hago', strongStem: 'hic', futureStem: 'har', command: 'haz', participle: 'hecho' }],
  [/^(satis)facer$/, { first: 'fago', strongStem: 'fic', futureStem: 'far', participle: 'fecho' }],
  [/^()decir$/, { first: 'digo', strongStem: 'dij', futureStem: 'dir', command: 'di', participle: 'dicho' }],
  [/^(pre|contra)decir$/, { first: 'digo', strongStem: 'dij', participle: 'dicho' }],
  [/^(.*)salir$/, { first: 'salgo', futureStem: 'saldr', command: 'sal' }],
  [/^()valer$/, { first: 'valgo', futureStem: 'valdr' }],
  [/^(.*)traer$/, { first: 'traigo', strongStem: 'traj' }],
  [/^(.*)caer$/, { first: 'caigo' }],
  [/^(.*)ducir$/, { strongStem: 'duj' }],
  [/^()poder$/, { strongStem: 'pud', futureStem: 'podr', gerund: 'pudiendo' }],
  [/^()querer$/, { strongStem: 'quis', futureStem: 'querr' }],
  [/^()andar$/, { strongStem: 'anduv' }],
  [/^(.*)scribir$/, { participle: 'scrito' }],
  [/^(.*[sv])olver$/, { participle: 'uelto' }],
  [/^(a|.*cu)brir$/, { participle: 'bierto' }],
  [/^()morir$/, { participle: 'muerto' }],
  [/^()romper$/, { participle: 'roto' }],
]
