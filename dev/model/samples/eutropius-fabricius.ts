import type { SampleNotation } from "./sample-notation";

export const EUTROPIUS_FABRICIUS: SampleNotation[] = [
  {
    translation:
      "Trascorso un anno, fu mandato contro Pirro Fabrizio, che in precedenza, tra gli ambasciatori, non si era potuto corrompere nemmeno con la promessa di un quarto del regno.",
    words: `
       1 | Interiecto  | intericio          | verb part perf pass abl m sg | predicato      | 7  | frapporre
       2 | anno        | annus              | noun abl m sg                | soggetto       | 1  | anno
       3 | contra      | contra             | prep                         | preposizione   | 4  | contro
       4 | Pyrrhum     | Pyrrhus, -i, m.    | noun acc m sg                | moto_a_luogo   | 7  | Pirro
       5 | Fabricius   | Fabricius, -ii, m. | noun nom m sg                | soggetto       | 7  | Fabrizio
       6 | est         | sum                | verb ind pres act 3 sg       | predicato      | 7  | essere
       7 | missus      | mitto              | verb part perf pass nom m sg | predicato      | 0  | mandare
       8 | qui         | qui                | pron nom m sg                | soggetto       | 14 | il quale
       9 | prius       | prius              | adv                          | avverbiale     | 14 | in precedenza
      10 | inter       | inter              | prep                         | preposizione   | 11 | tra
      11 | legatos     | legatus            | noun acc m pl                | stato_in_luogo | 14 | ambasciatore
      12 | sollicitari | sollicito          | verb inf pres pass           | infinito_retto | 14 | corrompere
      13 | non         | non                | adv                          | negazione      | 14 | non
      14 | poterat     | possum             | verb ind impf act 3 sg       | servile        | 5  | potere
      15 | quarta      | quartus            | num abl f sg                 | attributo      | 17 | quarto
      16 | regni       | regnum             | noun gen n sg                | partitivo      | 17 | regno
      17 | parte       | pars               | noun abl f sg                | soggetto       | 18 | parte
      18 | promissa    | promitto           | verb part perf pass abl f sg | predicato      | 14 | promettere`,
    clauses: `
      temporale  | sub 2 implicita | 1-2
      principale | ind             | 3-7
      relativa   | sub 2           | 8-14
      concessiva | sub 3 implicita | 15-18`,
    compounds: `6-7 | ind perf pass 3 sg`,
    constructions: `
      ablativo_assoluto | 1-2   | Anno e il participio perfetto interiecto sono in ablativo e hanno valore temporale: «trascorso un anno».
      relativa          | 8-18  | Qui si riferisce a Fabricius ed è il soggetto di poterat: «che».
      ablativo_assoluto | 15-18 | Parte e promissa sono in ablativo e hanno valore concessivo: «benché gli fosse stata promessa la quarta parte del regno».`,
    literal: `
      1 essendo stato frapposto | 2 un anno | 5 Fabrizio | 7 6 fu mandato | 3-4 contro Pirro
      8 il quale | 9 in precedenza | 10-11 tra gli ambasciatori | 13-14 non poteva
      12 essere corrotto | 18 essendo stata promessa | 15 17 la quarta parte | 16 del regno`,
    note: "Il secondo ablativo assoluto diventa un complemento, e «nemmeno» ne rende il valore concessivo.",
  },
  {
    translation:
      "Allora, poiché lui e il re avevano gli accampamenti vicini, il medico di Pirro venne da lui di notte, promettendo che avrebbe ucciso Pirro con il veleno, se gli avesse offerto qualcosa.",
    words: `
       1 | Tum          | tum             | adv                         | avverbiale        | 14 | allora
       2 | cum          | cum             | conj                        | subordinante      | 8  | poiché
       3 | vicina       | vicinus         | adj acc n pl                | attributo         | 4  | vicino
       4 | castra       | castra          | noun acc n pl               | oggetto           | 8  | accampamento
       5 | ipse         | ipse            | pron nom m sg               | soggetto          | 8  | egli stesso
       6 | et           | et              | conj                        | coordinante       | 7  | e
       7 | rex          | rex             | noun nom m sg               | soggetto          | 8  | re
       8 | haberent     | habeo           | verb subj impf act 3 pl     | predicato         | 14 | avere
       9 | medicus      | medicus         | noun nom m sg               | soggetto          | 14 | medico
      10 | Pyrrhi       | Pyrrhus, -i, m. | noun gen m sg               | specificazione    | 9  | Pirro
      11 | nocte        | nox             | noun abl f sg               | tempo_determinato | 14 | notte
      12 | ad           | ad              | prep                        | preposizione      | 13 | da, presso
      13 | eum          | is              | pron acc m sg               | moto_a_luogo      | 14 | egli
      14 | venit        | venio           | verb ind perf act 3 sg      | predicato         | 0  | venire
      15 | promittens   | promitto        | verb part pres act nom m sg | predicato         | 9  | promettere
      16 | veneno       | venenum         | noun abl n sg               | mezzo             | 19 | veleno
      17 | se           | sui             | pron acc m sg               | soggetto          | 19 | sé
      18 | Pyrrhum      | Pyrrhus, -i, m. | noun acc m sg               | oggetto           | 19 | Pirro
      19 | occisurum    | occido, -is, occidi, occisum, -ĕre | verb part fut act acc m sg  | predicato         | 15 | uccidere
      20 | si           | si              | conj                        | subordinante      | 23 | se
      21 | sibi         | sui             | pron dat m sg               | termine           | 23 | sé
      22 | aliquid      | aliquis         | pron acc n sg               | oggetto           | 23 | qualcuno, qualcosa
      23 | polliceretur | polliceor       | verb subj impf dep 3 sg     | predicato         | 19 | offrire, promettere`,
    clauses: `
      principale   | ind             | 1 9-14
      causale      | sub 1           | 2-8
      modale       | sub 1 implicita | 15    | il medico
      oggettiva    | sub 3 implicita | 16-19 |  | esse
      condizionale | sub 4           | 20-23 | Fabrizio`,
    compounds: `19 | inf fut act`,
    constructions: `
      cum_narrativo        | 2-8   | Cum con il congiuntivo imperfetto indica contemporaneità e ha qui valore causale: «poiché avevano».
      participio_congiunto | 15    | Promittens concorda con medicus e indica un'azione contemporanea a venit: «promettendo».
      periodo_ipotetico    | 16-23 | È dipendente: l'apodosi è l'infinitiva se occisurum, la protasi si… polliceretur va al congiuntivo.
      infinitiva           | 16-19 | Oggettiva con il soggetto se in accusativo. L'infinito futuro occisurum (esse) indica posteriorità: «che avrebbe ucciso».`,
    literal: `
      1 allora | 2 8 avendo | 5-7 egli stesso e il re | 4 3 gli accampamenti vicini | 9 il medico
      10 di Pirro | 14 venne | 12-13 da lui | 11 di notte | 15 promettendo | 17 sé
      19 [essere] sul punto di uccidere | 18 Pirro | 16 con il veleno | 20 se
      23 [Fabrizio] offrisse | 22 qualcosa | 21 a lui`,
    note: "L'infinito futuro, in dipendenza da un tempo storico, diventa un condizionale passato; sibi si riferisce al medico.",
  },
  {
    translation:
      "Ma Fabrizio ordinò che fosse ricondotto in catene dal suo padrone e che si riferisse a Pirro che cosa il medico aveva promesso di fare contro la sua vita.",
    words: `
       1 | Quem         | qui                | pron acc m sg                | soggetto       | 4  | ma costui
       2 | Fabricius    | Fabricius, -ii, m. | noun nom m sg                | soggetto       | 5  | Fabrizio
       3 | vinctum      | vincio             | verb part perf pass acc m sg | predicato      | 1  | incatenare
       4 | reduci       | reduco             | verb inf pres pass           | predicato      | 5  | ricondurre
       5 | iussit       | iubeo              | verb ind perf act 3 sg       | predicato      | 0  | ordinare
       6 | ad           | ad                 | prep                         | preposizione   | 7  | da, presso
       7 | dominum      | dominus            | noun acc m sg                | moto_a_luogo   | 4  | padrone
       8 | Pyrrho       | Pyrrhus, -i, m.    | noun dat m sg                | termine        | 10 | Pirro
       9 | que          | -que               | conj                         | coordinante    | 10 | e
      10 | dici         | dico               | verb inf pres pass           | predicato      | 5  | dire
      11 | quae         | quis               | pron acc n pl                | oggetto        | 16 | chi, che cosa
      12 | contra       | contra             | prep                         | preposizione   | 13 | contro
      13 | caput        | caput              | noun acc n sg                | svantaggio     | 16 | vita
      14 | eius         | is                 | pron gen m sg                | specificazione | 13 | egli
      15 | medicus      | medicus            | noun nom m sg                | soggetto       | 16 | medico
      16 | spopondisset | spondeo            | verb subj plup act 3 sg      | predicato      | 10 | promettere`,
    clauses: `
      oggettiva               | sub 2 implicita   | 1 4 6-7
      principale              | ind               | 2 5
      temporale               | sub 1 implicita   | 3 | il medico
      oggettiva               | coord 1 implicita | 8-10
      interrogativa_indiretta | sub 4             | 11-16`,
    constructions: `
      infinitiva              | 1 3-4 6-7 | Iubeo regge l'accusativo quem con l'infinito passivo reduci: «ordinò che fosse ricondotto».
      nesso_relativo          | 1         | A inizio di periodo quem equivale a sed eum: «ma costui».
      participio_congiunto    | 3         | Vinctum, da vincio e non da vinco, concorda con quem: «dopo essere stato incatenato».
      infinitiva              | 8-10      | Seconda oggettiva retta da iussit. Il soggetto di dici è tutta la proposizione che segue.
      interrogativa_indiretta | 11-16     | Quae introduce una domanda dipendente, al congiuntivo. Il piuccheperfetto indica anteriorità: «che cosa aveva promesso».`,
    literal: `
      2 [ma] Fabrizio | 5 ordinò | 1 costui | 3 incatenato | 4 essere ricondotto | 6-7 dal padrone
      9-10 ed essere detto | 8 a Pirro | 11 quali cose | 15 il medico | 16 avesse promesso
      12-13 contro la testa | 14 di lui`,
    note: "Le infinitive diventano frasi con «che» e il congiuntivo; caput, «testa», qui significa «vita».",
  },
  {
    translation:
      "Si racconta che allora il re, pieno di ammirazione per lui, abbia detto: «Quello è Fabrizio, che è più difficile distogliere dall'onestà che il sole dal suo corso».",
    words: `
       1 | Tum         | tum                | adv                         | avverbiale     | 5  | allora
       2 | rex         | rex                | noun nom m sg               | soggetto       | 6  | re
       3 | admiratus   | admiror            | verb part perf dep nom m sg | predicato      | 2  | ammirare
       4 | eum         | is                 | pron acc m sg               | oggetto        | 3  | egli
       5 | dixisse     | dico               | verb inf perf act           | predicato      | 6  | dire
       6 | fertur      | fero               | verb ind pres pass 3 sg     | predicato      | 0  | raccontare
       7 | Ille        | ille               | pron nom m sg               | soggetto       | 8  | quello
       8 | est         | sum                | verb ind pres act 3 sg      | copula         | 0  | essere
       9 | Fabricius   | Fabricius, -ii, m. | noun nom m sg               | nome_predicato | 8  | Fabrizio
      10 | qui         | qui                | pron nom m sg               | soggetto       | 20 | il quale
      11 | difficilius | difficile          | adv comp                    | avverbiale     | 19 | difficilmente
      12 | ab          | ab                 | prep                        | preposizione   | 13 | da
      13 | honestate   | honestas           | noun abl f sg               | allontanamento | 19 | onestà
      14 | quam        | quam               | conj                        | subordinante   | 15 | che
      15 | sol         | sol                | noun nom m sg               | paragone       | 11 | sole
      16 | a           | ab                 | prep                        | preposizione   | 17 | da
      17 | cursu       | cursus             | noun abl m sg               | allontanamento | 19 | corso
      18 | suo         | suus               | adj abl m sg                | attributo      | 17 | suo
      19 | averti      | averto             | verb inf pres pass          | infinito_retto | 20 | distogliere
      20 | potest      | possum             | verb ind pres act 3 sg      | servile        | 9  | potere`,
    clauses: `
      principale  | ind             | 2 6
      soggettiva  | sub 1 implicita | 1 5   | il re
      causale     | sub 2 implicita | 3-4   | il re
      principale  | ind             | 7-9
      relativa    | sub 4           | 10-13 19-20
      comparativa | sub 5           | 14-18 |  | averti potest`,
    constructions: `
      costruzione_personale | 2 5-6 | Fertur concorda con il nominativo rex e regge l'infinito. In italiano diventa impersonale: «si racconta che il re abbia detto».
      participio_congiunto  | 3-4   | Admiratus concorda con rex. È deponente, quindi ha significato attivo e regge l'oggetto eum.
      relativa              | 10-20 | Qui si riferisce a Fabricius ed è il soggetto di potest.`,
    literal: `
      2 il re | 6 è raccontato | 5 aver detto | 1 allora | 3 avendo ammirato | 4 lui | 7 quello
      8 è | 9 Fabrizio | 10 che | 20 può | 19 essere distolto | 12-13 dall'onestà
      11 più difficilmente | 14-15 che il sole | 16 18 17 dal suo corso`,
    note: "La costruzione personale di fertur diventa impersonale, e rex passa a soggetto della subordinata.",
  },
];
