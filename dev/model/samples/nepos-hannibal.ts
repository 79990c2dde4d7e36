import type { SampleNotation } from "./sample-notation";

export const NEPOS_HANNIBAL: SampleNotation[] = [
  {
    translation:
      "Combattuta questa battaglia, Annibale partì per Roma senza che nessuno opponesse resistenza.",
    words: `
      1 | Hannibal   | Hannibal    | noun nom m sg                | soggetto     | 6 | Annibale
      2 | hac        | hic         | adj abl f sg                 | attributo    | 3 | questo
      3 | pugna      | pugna       | noun abl f sg                | soggetto     | 4 | battaglia
      4 | pugnata    | pugno       | verb part perf pass abl f sg | predicato    | 6 | combattere
      5 | Romam      | Roma        | noun acc f sg                | moto_a_luogo | 6 | Roma
      6 | profectus  | proficiscor | verb part perf dep nom m sg  | predicato    | 0 | partire
      7 | est        | sum         | verb ind pres act 3 sg       | predicato    | 6 | essere
      8 | nullo      | nullus      | pron abl m sg                | soggetto     | 9 | nessuno
      9 | resistente | resisto     | verb part pres act abl m sg  | predicato    | 6 | opporre resistenza`,
    clauses: `
      principale | ind             | 1 5-7
      temporale  | sub 1 implicita | 2-4
      modale     | sub 1 implicita | 8-9`,
    compounds: `6-7 | ind perf dep 3 sg`,
    constructions: `
      ablativo_assoluto | 2-4 | Pugna e il participio pugnata sono in ablativo, senza legami con la reggente. Il participio perfetto indica anteriorità: «combattuta questa battaglia».
      ablativo_assoluto | 8-9 | Il participio presente indica contemporaneità. Con il soggetto negativo nullo si rende bene con «senza che».`,
    literal: `
      1 Annibale | 4 essendo stata combattuta | 2-3 questa battaglia | 6-7 partì | 5 per Roma
      8 nessuno | 9 opponendo resistenza`,
    note: "Il primo ablativo assoluto diventa un participio passato, il secondo una frase introdotta da «senza che».",
  },
  {
    translation: "Si fermò sui monti vicini alla città.",
    words: `
      1 | In         | in         | prep                        | preposizione   | 4 | su
      2 | propinquis | propinquus | adj abl m pl                | attributo      | 4 | vicino
      3 | urbi       | urbs       | noun dat f sg               | termine        | 2 | città
      4 | montibus   | mons       | noun abl m pl               | stato_in_luogo | 5 | monte
      5 | moratus    | moror      | verb part perf dep nom m sg | predicato      | 0 | fermarsi
      6 | est        | sum        | verb ind pres act 3 sg      | predicato      | 5 | essere`,
    clauses: `principale | ind | 1-6 | Annibale`,
    compounds: `5-6 | ind perf dep 3 sg`,
    literal: `5-6 [Annibale] si fermò | 1 4 sui monti | 2 vicini | 3 alla città`,
  },
  {
    translation:
      "Dopo che ebbe tenuto lì l'accampamento per alcuni giorni, mentre tornava a Capua, Quinto Fabio Massimo, dittatore romano, gli si oppose nel territorio di Falerno.",
    words: `
       1 | Cum          | cum               | conj                    | subordinante     | 6  | dopo che, mentre
       2 | aliquot      | aliquot           | adj                     | attributo        | 4  | alcuni
       3 | ibi          | ibi               | adv                     | avverbiale       | 6  | lì
       4 | dies         | dies              | noun acc m pl           | tempo_continuato | 6  | giorno
       5 | castra       | castra            | noun acc n pl           | oggetto          | 6  | accampamento
       6 | habuisset    | habeo             | verb subj plup act 3 sg | predicato        | 20 | tenere
       7 | et           | et                | conj                    | coordinante      | 9  | e
       8 | Capuam       | Capua, -ae, f.    | noun acc f sg           | moto_a_luogo     | 9  | Capua
       9 | reverteretur | revertor          | verb subj impf dep 3 sg | predicato        | 20 | tornare
      10 | Quintus      | Quintus, -i, m.   | noun nom m sg           | soggetto         | 20 | Quinto
      11 | Fabius       | Fabius, -ii, m.   | noun nom m sg           | soggetto         | 20 | Fabio
      12 | Maximus      | Maximus, -i, m.   | noun nom m sg           | soggetto         | 20 | Massimo
      13 | dictator     | dictator          | noun nom m sg           | apposizione      | 11 | dittatore
      14 | Romanus      | Romanus           | adj nom m sg            | attributo        | 13 | romano
      15 | in           | in                | prep                    | preposizione     | 16 | in
      16 | agro         | ager              | noun abl m sg           | stato_in_luogo   | 20 | territorio
      17 | Falerno      | Falernus, -a, -um | adj abl m sg            | attributo        | 16 | di Falerno
      18 | ei           | is                | pron dat m sg           | termine          | 20 | egli
      19 | se           | sui               | pron acc m sg           | oggetto          | 20 | sé
      20 | obiecit      | obicio            | verb ind perf act 3 sg  | predicato        | 0  | opporre`,
    clauses: `
      temporale  | sub 3   | 1-6 | Annibale
      temporale  | coord 1 | 7-9 | Annibale
      principale | ind     | 10-20`,
    constructions: `
      cum_narrativo | 1-9 | Cum regge due congiuntivi: il piuccheperfetto habuisset indica anteriorità («dopo che»), l'imperfetto reverteretur contemporaneità («mentre»).`,
    literal: `
      1 6 avendo [Annibale] tenuto | 3 lì | 5 l'accampamento | 2 4 per alcuni giorni
      7 9 e tornando | 8 a Capua | 10-12 Quinto Fabio Massimo | 13-14 dittatore romano
      20 oppose | 19 sé | 18 a lui | 15-17 nel territorio di Falerno`,
    note: "I due gerundi diventano temporali esplicite, perché il loro soggetto non è quello della principale.",
  },
  {
    translation:
      "Qui Annibale, benché chiuso in un passaggio stretto, di notte si liberò senza alcuna perdita per l'esercito e ingannò Fabio, comandante astutissimo.",
    words: `
       1 | Hic          | hic             | adv                          | avverbiale       | 11 | qui
       2 | clausus      | claudo          | verb part perf pass nom m sg | predicato        | 11 | chiudere
       3 | locorum      | locus           | noun gen pl                  | specificazione   | 4  | luogo
       4 | angustiis    | angustiae       | noun abl f pl                | causa_efficiente | 2  | strettezza
       5 | noctu        | noctu           | adv                          | avverbiale       | 11 | di notte
       6 | sine         | sine            | prep                         | preposizione     | 8  | senza
       7 | ullo         | ullus           | adj abl n sg                 | attributo        | 8  | alcuno
       8 | detrimento   | detrimentum     | noun abl n sg                | esclusione       | 11 | perdita
       9 | exercitus    | exercitus       | noun gen m sg                | specificazione   | 8  | esercito
      10 | se           | sui             | pron acc m sg                | oggetto          | 11 | sé
      11 | expedivit    | expedio         | verb ind perf act 3 sg       | predicato        | 0  | liberare
      12 | Fabio        | Fabius, -ii, m. | noun dat m sg                | termine          | 16 | Fabio
      13 | que          | -que            | conj                         | coordinante      | 16 | e
      14 | callidissimo | callidus        | adj dat m sg sup             | attributo        | 15 | astuto
      15 | imperatori   | imperator       | noun dat m sg                | apposizione      | 12 | comandante
      16 | dedit        | do              | verb ind perf act 3 sg       | predicato        | 0  | dare
      17 | verba        | verbum          | noun acc n pl                | oggetto          | 16 | parola (verba dare: ingannare)`,
    clauses: `
      principale | ind             | 1 5-11 | Annibale
      concessiva | sub 1 implicita | 2-4    | Annibale
      principale | coord 1         | 12-17  | Annibale`,
    constructions: `
      participio_congiunto | 2-4 | Clausus concorda con il soggetto sottinteso, Annibale, e ha valore concessivo: «benché chiuso».`,
    literal: `
      1 qui | 2 [Annibale] chiuso | 4 dalla strettezza | 3 dei luoghi | 5 di notte | 11 liberò
      10 sé | 6-8 senza alcuna perdita | 9 dell'esercito | 13 16 e diede | 17 parole
      12 a Fabio | 15 14 comandante astutissimo`,
    note: "Verba dare, alla lettera «dare parole», è un modo di dire che significa «ingannare».",
  },
  {
    translation:
      "Infatti, calata la notte, legò dei rami secchi alle corna dei giovenchi, li incendiò e lanciò in ordine sparso una gran quantità di quegli animali.",
    words: `
       1 | Namque       | namque    | conj                         | coordinante         | 9  | infatti
       2 | obducta      | obduco    | verb part perf pass abl f sg | predicato           | 9  | stendere sopra
       3 | nocte        | nox       | noun abl f sg                | soggetto            | 2  | notte
       4 | sarmenta     | sarmentum | noun acc n pl                | oggetto             | 9  | ramo secco
       5 | in           | in        | prep                         | preposizione        | 6  | su
       6 | cornibus     | cornu     | noun abl n pl                | stato_in_luogo      | 8  | corno
       7 | iuvencorum   | iuvencus  | noun gen m pl                | specificazione      | 6  | giovenco
       8 | deligata     | deligo    | verb part perf pass acc n pl | predicato           | 4  | legare
       9 | incendit     | incendo   | verb ind perf act 3 sg       | predicato           | 0  | incendiare
      10 | eius         | is        | adj gen n sg                 | attributo           | 12 | quello
      11 | que          | -que      | conj                         | coordinante         | 16 | e
      12 | generis      | genus     | noun gen n sg                | qualita             | 13 | genere
      13 | multitudinem | multitudo | noun acc f sg                | oggetto             | 16 | quantità
      14 | magnam       | magnus    | adj acc f sg                 | attributo           | 13 | grande
      15 | dispalatam   | dispalor, -aris, dispalatus sum, dispalari | verb part perf dep acc f sg  | predicativo_oggetto | 16 | sparpagliarsi
      16 | immisit      | immitto   | verb ind perf act 3 sg       | predicato           | 0  | lanciare`,
    clauses: `
      principale | ind             | 1 4 9 | Annibale
      temporale  | sub 1 implicita | 2-3
      temporale  | sub 1 implicita | 5-8   | i rami secchi
      principale | coord 1         | 10-16 | Annibale`,
    constructions: `
      ablativo_assoluto    | 2-3 | Nocte e il participio perfetto obducta sono in ablativo e hanno valore temporale: «calata la notte».
      participio_congiunto | 5-8 | Deligata concorda con l'oggetto sarmenta e indica un'azione anteriore a incendit: «legò i rami e li incendiò».`,
    literal: `
      1 infatti | 2 essendo stata stesa | 3 la notte | 9 incendiò | 4 dei rami secchi | 8 legati
      5-6 sulle corna | 7 dei giovenchi | 11 16 e lanciò | 14 13 una grande quantità
      10 12 di quel genere | 15 sparpagliata`,
    note: "Il participio deligata diventa un verbo coordinato, così le azioni seguono l'ordine in cui avvengono.",
  },
  {
    translation:
      "E con questa improvvisa apparizione incusse un terrore così grande nell'esercito dei Romani che nessuno osò uscire dal vallo.",
    words: `
       1 | Quo       | qui        | adj abl m sg                 | attributo      | 4  | e questo
       2 | repentino | repentinus | adj abl m sg                 | attributo      | 4  | improvviso
       3 | obiecto   | obicio     | verb part perf pass abl m sg | predicato      | 7  | presentare
       4 | visu      | visus      | noun abl m sg                | soggetto       | 3  | apparizione
       5 | tantum    | tantus     | adj acc m sg                 | attributo      | 6  | così grande
       6 | terrorem  | terror     | noun acc m sg                | oggetto        | 7  | terrore
       7 | iniecit   | inicio     | verb ind perf act 3 sg       | predicato      | 0  | incutere
       8 | exercitui | exercitus  | noun dat m sg                | termine        | 7  | esercito
       9 | Romanorum | Romanus    | noun gen m pl                | specificazione | 8  | Romano
      10 | ut        | ut         | conj                         | subordinante   | 16 | che
      11 | egredi    | egredior   | verb inf pres dep            | infinito_retto | 16 | uscire
      12 | extra     | extra      | prep                         | preposizione   | 13 | fuori da
      13 | vallum    | vallum     | noun acc n sg                | moto_a_luogo   | 11 | vallo, palizzata
      14 | nemo      | nemo       | pron nom m sg                | soggetto       | 16 | nessuno
      15 | sit       | sum        | verb subj pres act 3 sg      | predicato      | 16 | essere
      16 | ausus     | audeo      | verb part perf dep nom m sg  | predicato      | 7  | osare`,
    clauses: `
      causale     | sub 2 implicita | 1-4
      principale  | ind             | 5-9 | Annibale
      consecutiva | sub 2           | 10-16`,
    compounds: `15-16 | subj perf dep 3 sg`,
    constructions: `
      ablativo_assoluto | 1-4   | Visu e il participio perfetto obiecto sono in ablativo e hanno valore causale: «presentatasi questa apparizione».
      nesso_relativo    | 1     | A inizio di periodo il relativo quo equivale a et eo: «e questo».
      consecutiva       | 10-16 | Ut con il congiuntivo è anticipato da tantum nella reggente: «così grande… che». In italiano vuole l'indicativo.`,
    literal: `
      1-2 4 e questa improvvisa apparizione | 3 essendo stata presentata | 7 incusse
      6 5 un terrore così grande | 8 all'esercito | 9 dei Romani | 10 che | 14 nessuno
      16 15 osò | 11 uscire | 12-13 fuori dal vallo`,
    note: "L'ablativo assoluto diventa un complemento: «con questa improvvisa apparizione».",
  },
];
