import type { SuffixGrammar } from "./suffixGrammar";

export const SPANISH: SuffixGrammar = {
  endings: {
    "-": "s es mente",
    z: "ces",
    ar: "o as a amos ais an e es emos eis en aste asteis aron aba abas abamos abais aban are aras ara aremos areis aran aria arias ariamos ariais arian aramos arais ase ases asemos aseis asen ad ando ado ada ados adas",
    "er ir":
      "o es e emos imos eis is en a as amos ais an i iste io isteis ieron ia ias iamos iais ian iera ieras ieramos ierais ieran iese ieses iesemos iesen ed id iendo ido ida idos idas yo yeron yendo",
    r: "re ras ra remos reis ran ria rias riamos riais rian",
    o: "a as amente isimo isima ito itos",
    a: "ita itas",
    or: "ora oras",
  },
  stemChanges: [
    [/ie([^aeiou]+)$/, "e$1"],
    [/ue([^aeiou]+)$/, "o$1"],
    [/i([^aeiou]+)$/, "e$1"],
    [/u(rm|r)$/, "o$1"],
    [/igu?$/, "egu"],
    [/(qu|zc)$/, "c"],
    [/(gu|j)$/, "g"],
    [/c$/, "z"],
    [/uy$/, "u"],
  ],
  enclitic: /(me|te|se|nos)?(l[aeo]s?)?$/,
  irregularForms: {
    ser: "soy eres es somos sois son era eras eramos erais eran fui fuiste fue fuimos fueron sea seas seamos sean fuera sido siendo",
    ir: "voy vas va vamos vais van iba ibas ibamos iban fui fuiste fue fuimos fueron vaya vayas vayan yendo ido ire iras ira iremos iran iria",
    estar: "estoy estuve estuviste estuvo estuvimos estuvieron estuviera",
    haber: "he has ha hay hemos han hubo haya hayas hayan habra habria hubiera",
    tener:
      "tengo tenga tengas tengan ten tuve tuviste tuvo tuvimos tuvieron tuviera tendre tendras tendra tendremos tendria",
    hacer:
      "hago haga hagas hagamos hagan haz hice hiciste hizo hicimos hicieron hare haras hara haremos haria hecho",
    decir:
      "digo diga digas digan di dije dijiste dijo dijimos dijeron dire dira diria dicho",
    poder:
      "pude pudiste pudo pudimos pudieron pudiera podre podras podra podremos podria podrias podriamos",
    poner: "pongo ponga pon puse puso pusieron pondre pondra puesto",
    querer: "quise quiso quisieron quisiera querra querria",
    saber: "se sepa sepas supe supo sabra sabria",
    venir: "vengo venga ven vine viniste vino vinieron vendra",
    salir: "salgo salga sal saldra",
    dar: "doy das da damos dan di diste dio dimos dieron dado dando",
    ver: "veo ves ve vemos ven vi viste vio vimos vieron vea veia visto viendo",
    jugar: "juego juegas juega juegan",
  },
};

export const PORTUGUESE: SuffixGrammar = {
  endings: {
    "-": "s es mente",
    ão: "ões ães",
    l: "is",
    m: "ns",
    ar: "o as a amos ais am ei aste ou aram ava avas avamos avam e es emos em asse asses assemos assem ando ado ada ados adas",
    "er ir":
      "o es e emos imos em i este iste eu iu eram iram ia ias iamos iam a as amos am esse isse essem issem endo indo ido ida idos idas",
    r: "rei ras ra remos rão ria rias riamos riam res rmos rem",
    o: "a as amente issimo inho",
    a: "inha",
  },
  stemChanges: [
    [/(qu|ç)$/, "c"],
    [/(gu|j)$/, "g"],
    [/c$/, "ç"],
    [/i([^aeiou]+)$/, "e$1"],
  ],
  irregularForms: {
    ser: "sou es e somos são era eram fui foi fomos foram seja fosse sido sendo",
    ir: "vou vais vai vamos vão ia fui foi fomos foram va indo",
    estar: "estou estão estive esteve esteja",
    ter: "tenho tens tem temos tinha tive teve tenha tido",
    fazer: "faço faz fiz fez fizeram faça farei fara feito",
    dizer: "digo diz disse diga dito",
    poder: "posso possa pude",
    querer: "quer quis queira",
    saber: "sei soube saiba",
    ver: "vejo ve vemos vi viu veja visto",
    vir: "venho vem vim veio venha",
    dar: "dou da damos dão dei deu dado",
  },
};

export const ITALIAN: SuffixGrammar = {
  endings: {
    o: "i a e issimo issima amente",
    a: "e",
    e: "i emente",
    are: "o i a iamo ate ano avo avi ava avamo avate avano ai asti ammo aste arono ero erai era eremo erete eranno erei eresti erebbe eremmo erebbero ino iate assi asse assero ando ato ata ati ar",
    "ere ire":
      "o i e iamo ete ite ono a ano iate evo evi eva evamo evano ivo ivi iva ivamo ivano isco isci isce iscono isca esse isse endo uto uta uti ute ito ita iti er ir",
    re: "ro rai ra remo rete ranno rei resti rebbe remmo rebbero",
  },
  stemChanges: [
    [/([cg])h$/, "$1"],
    [/$/, "i"],
  ],
  enclitic: /([mtscv]i|([mtscv]e|glie)?(l[aeio]|ne))$/,
  irregularForms: {
    essere:
      "sono sei e siamo siete ero eri era erano fu saro sara sarebbe sia fosse stato stata",
    avere: "ho hai ha abbiamo hanno ebbe avro avra avrei avrebbe abbia",
    andare: "vado vai va vanno andro andra vada",
    fare: "faccio fai fa facciamo fate fanno faceva fece facendo fatto",
    dire: "dico dici dice diciamo dite dicono disse detto",
    potere: "posso puoi puo possiamo possono potrei potrebbe possa",
    volere: "voglio vuoi vuole vogliamo vogliono vorrei",
    dovere: "devo devi deve dobbiamo devono dovrei dovrebbe",
    sapere: "so sai sa sappiamo sanno",
    venire: "vengo vieni viene vengono verra",
  },
};

export const FRENCH: SuffixGrammar = {
  endings: {
    "-": "s x",
    er: "e es ons ez ent ais ait ions iez aient ai as a erent ant ee ees",
    ir: "i ie is ies it issons issez issent issais issait issaient isse issant irent s t ons ez ent ais ait aient ant u ue us",
    re: "s t ons ez ent ais ait ions iez aient e ant u ue us ues rai ras ra rons rez ront rais rait",
    r: "rai ras ra rons rez ront rais rait rions riez raient",
    dre: "d",
    "- e": "e es ement",
    al: "aux",
    eux: "euse euses",
    if: "ive ives",
  },
  stemChanges: [
    [/ge$/, "g"],
    [/ç$/, "c"],
    [/([lnst])\1$/, "$1"],
    [/([aou])i$/, "$1y"],
    [/ienn?$/, "en"],
    [/prenn?$/, "prend"],
  ],
  irregularForms: {
    etre: "suis es est sommes etes sont etais etait etions etiez etaient ete serai sera seront serait sois soit soyez fut",
    avoir:
      "ai as a avons avez ont avais avait avaient eu aurai aura aurais aurait aie ait ayant",
    aller: "vais vas va vont irai ira irait aille",
    faire: "faisons faites font faisait ferai fera ferait fasse",
    pouvoir:
      "peux peut pouvons pouvez peuvent pouvait pu pourra pourrais pourrait puisse",
    vouloir: "veux veut voulons voulez veulent voulais voulait voulu voudrais",
    devoir: "dois doit devons devez doivent devait devrais devrait",
    savoir: "sais sait savons savez savent savais savait su sache",
    voir: "voyons voyez voient voyait vu verra",
    dire: "disons dites disent disait",
    prendre: "pris prise",
    mettre: "mets met mis",
    falloir: "faut fallait faudra",
  },
};
