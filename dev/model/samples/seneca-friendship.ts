import type { SampleNotation } from "./sample-notation";

export const SENECA_FRIENDSHIP: SampleNotation[] = [
  {
    translation:
      "Se consideri amico qualcuno di cui non ti fidi quanto di te stesso, sbagli di grosso e non conosci abbastanza il valore della vera amicizia.",
    words: `
       1 | Si         | si         | conj                   | subordinante        | 4  | se
       2 | aliquem    | aliquis    | pron acc m sg          | oggetto             | 4  | qualcuno
       3 | amicum     | amicus     | noun acc m sg          | predicativo_oggetto | 4  | amico
       4 | existimas  | existimo   | verb ind pres act 2 sg | predicato           | 12 | considerare
       5 | cui        | qui        | pron dat m sg          | termine             | 8  | il quale
       6 | non        | non        | adv                    | negazione           | 8  | non
       7 | tantundem  | tantundem  | adv                    | avverbiale          | 8  | altrettanto
       8 | credis     | credo      | verb ind pres act 2 sg | predicato           | 2  | fidarsi
       9 | quantum    | quantum    | adv                    | subordinante        | 8  | quanto
      10 | tibi       | tu         | pron dat sg            | termine             | 8  | tu
      11 | vehementer | vehementer | adv                    | avverbiale          | 12 | fortemente
      12 | erras      | erro       | verb ind pres act 2 sg | predicato           | 0  | sbagliare
      13 | et         | et         | conj                   | coordinante         | 16 | e
      14 | non        | non        | adv                    | negazione           | 16 | non
      15 | satis      | satis      | adv                    | avverbiale          | 16 | abbastanza
      16 | nosti      | nosco      | verb ind perf act 2 sg | predicato           | 0  | conoscere
      17 | vim        | vis        | noun acc f sg          | oggetto             | 16 | valore
      18 | verae      | verus      | adj gen f sg           | attributo           | 19 | vero
      19 | amicitiae  | amicitia   | noun gen f sg          | specificazione      | 17 | amicizia`,
    clauses: `
      condizionale | sub 4   | 1-4   | tu
      relativa     | sub 1   | 5-8   | tu
      comparativa  | sub 2   | 9-10  | tu | credis
      principale   | ind     | 11-12 | tu
      principale   | coord 4 | 13-19 | tu`,
    constructions: `
      periodo_ipotetico | 1-4 11-19 | È della realtà: la protasi si… existimas e l'apodosi erras et non… nosti sono all'indicativo.
      relativa          | 5-8       | Cui si riferisce ad aliquem ed è in dativo perché lo richiede credo: «di cui ti fidi».
      correlazione      | 7 9       | Tantundem… quantum introduce un paragone di uguaglianza: «tanto… quanto».`,
    literal: `
      1 se | 4 consideri | 3 amico | 2 qualcuno | 5 al quale | 6 8 non credi | 7 altrettanto
      9 quanto | 10 [credi] a te | 12 sbagli | 11 fortemente | 13-14 16 e non hai conosciuto
      15 abbastanza | 17 il valore | 18-19 della vera amicizia`,
    note: "Nosti, forma sincopata di novisti, è un perfetto logico e si traduce con il presente.",
  },
  {
    translation: "Tu invece decidi ogni cosa con l'amico, ma prima decidi su di lui.",
    words: `
       1 | Tu       | tu       | pron nom sg            | soggetto     | 6 | tu
       2 | vero     | vero     | adv                    | avverbiale   | 6 | invece
       3 | omnia    | omnis    | adj acc n pl           | oggetto      | 6 | tutto
       4 | cum      | cum      | prep                   | preposizione | 5 | con
       5 | amico    | amicus   | noun abl m sg          | compagnia    | 6 | amico
       6 | delibera | delibero | verb imp pres act 2 sg | predicato    | 0 | decidere
       7 | sed      | sed      | conj                   | coordinante  | 9 | ma
       8 | de       | de       | prep                   | preposizione | 9 | su, riguardo a
       9 | ipso     | ipse     | pron abl m sg          | argomento    | 6 | egli stesso
      10 | prius    | prius    | adv                    | avverbiale   | 6 | prima`,
    clauses: `
      principale | ind     | 1-6
      principale | coord 1 | 7-10 | tu | delibera`,
    literal: `
      1 tu | 2 invece | 6 decidi | 3 tutte le cose | 4-5 con l'amico | 7 ma | 10 prima
      8-9 [decidi] su lui stesso`,
    note: "In italiano conviene ripetere il verbo che il latino sottintende.",
  },
  {
    translation:
      "Una volta stretta l'amicizia bisogna fidarsi, prima di stringerla bisogna giudicare.",
    words: `
      1 | Post       | post     | prep                    | preposizione      | 2 | dopo
      2 | amicitiam  | amicitia | noun acc f sg           | tempo_determinato | 3 | amicizia
      3 | credendum  | credo    | verb gerundive nom n sg | predicato         | 0 | fidarsi
      4 | est        | sum      | verb ind pres act 3 sg  | predicato         | 3 | essere
      5 | ante       | ante     | prep                    | preposizione      | 6 | prima di
      6 | amicitiam  | amicitia | noun acc f sg           | tempo_determinato | 7 | amicizia
      7 | iudicandum | iudico   | verb gerundive nom n sg | predicato         | 0 | giudicare`,
    clauses: `
      principale | ind     | 1-4
      principale | coord 1 | 5-7 |  | est`,
    constructions: `
      perifrastica | 3-4 | Perifrastica passiva impersonale: il gerundivo neutro con est esprime necessità, «bisogna fidarsi».
      perifrastica | 7   | Perifrastica passiva impersonale con est sottinteso: «bisogna giudicare».`,
    literal: `1-2 dopo l'amicizia | 4 3 è da credere | 5-6 prima dell'amicizia | 7 [è] da giudicare`,
    note: "La perifrastica passiva impersonale si rende con «bisogna» e l'infinito.",
  },
  {
    translation:
      "Invece confondono e rovesciano l'ordine dei doveri quelli che, contro gli insegnamenti di Teofrasto, giudicano dopo essersi affezionati, e non si affezionano dopo aver giudicato.",
    words: `
       1 | Isti         | iste                 | pron nom m pl          | soggetto       | 5  | codesto
       2 | vero         | vero                 | adv                    | avverbiale     | 5  | invece
       3 | praepostere  | praepostere          | adv                    | avverbiale     | 5  | alla rovescia
       4 | officia      | officium             | noun acc n pl          | oggetto        | 5  | dovere
       5 | permiscent   | permisceo            | verb ind pres act 3 pl | predicato      | 0  | confondere
       6 | qui          | qui                  | pron nom m pl          | soggetto       | 12 | il quale
       7 | contra       | contra               | prep                   | preposizione   | 8  | contro
       8 | praecepta    | praeceptum           | noun acc n pl          | concessivo     | 12 | insegnamento
       9 | Theophrasti  | Theophrastus, -i, m. | noun gen m sg          | specificazione | 8  | Teofrasto
      10 | cum          | cum                  | conj                   | subordinante   | 11 | quando
      11 | amaverunt    | amo                  | verb ind perf act 3 pl | predicato      | 12 | voler bene
      12 | iudicant     | iudico               | verb ind pres act 3 pl | predicato      | 1  | giudicare
      13 | et           | et                   | conj                   | coordinante    | 15 | e
      14 | non          | non                  | adv                    | negazione      | 15 | non
      15 | amant        | amo                  | verb ind pres act 3 pl | predicato      | 1  | voler bene
      16 | cum          | cum                  | conj                   | subordinante   | 17 | quando
      17 | iudicaverunt | iudico               | verb ind perf act 3 pl | predicato      | 15 | giudicare`,
    clauses: `
      principale | ind     | 1-5
      relativa   | sub 1   | 6-9 12
      temporale  | sub 2   | 10-11 | essi
      relativa   | coord 2 | 13-15 | essi
      temporale  | sub 4   | 16-17 | essi`,
    constructions: `
      relativa | 6-9 12-15 | Qui riprende isti ed è il soggetto di iudicant e di amant. La interrompe la temporale cum amaverunt, che ha l'indicativo e non è un cum narrativo.`,
    literal: `
      1 codesti | 2 invece | 5 confondono | 4 i doveri | 3 alla rovescia | 6 i quali
      7-8 contro gli insegnamenti | 9 di Teofrasto | 12 giudicano | 10-11 quando hanno amato
      13-15 e non amano | 16-17 quando hanno giudicato`,
    note: "Il soggetto si sposta accanto al relativo, e le temporali al perfetto diventano «dopo» con l'infinito passato.",
  },
  {
    translation: "Rifletti a lungo se devi accogliere qualcuno nella tua amicizia.",
    words: `
      1 | Diu         | diu      | adv                     | avverbiale    | 2 | a lungo
      2 | cogita      | cogito   | verb imp pres act 2 sg  | predicato     | 0 | riflettere
      3 | an          | an       | conj                    | subordinante  | 8 | se
      4 | tibi        | tu       | pron dat sg             | dativo_agente | 8 | tu
      5 | in          | in       | prep                    | preposizione  | 6 | in
      6 | amicitiam   | amicitia | noun acc f sg           | moto_a_luogo  | 8 | amicizia
      7 | aliquis     | aliquis  | pron nom m sg           | soggetto      | 8 | qualcuno
      8 | recipiendus | recipio  | verb gerundive nom m sg | predicato     | 2 | accogliere
      9 | sit         | sum      | verb subj pres act 3 sg | predicato     | 8 | essere`,
    clauses: `
      principale              | ind   | 1-2 | tu
      interrogativa_indiretta | sub 1 | 3-9`,
    constructions: `
      interrogativa_indiretta | 3-9   | Dipende da cogita, è introdotta da an e ha il congiuntivo: «se».
      perifrastica            | 4 8-9 | Perifrastica passiva personale: recipiendus concorda con aliquis, e tibi è il dativo d'agente. Si rende all'attivo: «devi accogliere».`,
    literal: `
      2 rifletti | 1 a lungo | 3 se | 7 qualcuno | 9 8 sia da accogliere | 4 da parte tua
      5-6 in amicizia`,
    note: "La perifrastica passiva diventa attiva: il dativo d'agente tibi passa a soggetto di «dovere».",
  },
  {
    translation: "Quando avrai deciso di farlo, accoglilo con tutto il cuore.",
    words: `
      1 | Cum       | cum     | conj                      | subordinante | 2 | quando
      2 | placuerit | placeo  | verb ind futperf act 3 sg | predicato    | 7 | sembrare bene
      3 | fieri     | fio     | verb inf pres             | predicato    | 2 | avvenire
      4 | toto      | totus   | adj abl n sg              | attributo    | 6 | tutto
      5 | illum     | ille    | pron acc m sg             | oggetto      | 7 | quello
      6 | pectore   | pectus  | noun abl n sg             | modo         | 7 | cuore
      7 | admitte   | admitto | verb imp pres act 2 sg    | predicato    | 0 | accogliere`,
    clauses: `
      temporale  | sub 3           | 1-2
      soggettiva | sub 1 implicita | 3   | ciò
      principale | ind             | 4-7 | tu`,
    constructions: `
      costruzione_impersonale | 2-3 | Placet, usato impersonalmente con l'infinito, significa «sembra bene», cioè «si decide».`,
    literal: `
      1 quando | 2 [ti] sarà sembrato bene | 3 che [ciò] avvenga | 7 accogli | 5 quello
      4 6 con tutto il petto`,
    note: "L'impersonale placuerit diventa personale, «avrai deciso»; pectus è la sede dei sentimenti, il nostro «cuore».",
  },
  {
    translation: "Parla con lui con la stessa franchezza con cui parli a te stesso.",
    words: `
      1 | Tam       | tam       | adv                    | avverbiale   | 2 | tanto
      2 | audaciter | audaciter | adv                    | avverbiale   | 5 | francamente
      3 | cum       | cum       | prep                   | preposizione | 4 | con
      4 | illo      | ille      | pron abl m sg          | compagnia    | 5 | quello
      5 | loquere   | loquor    | verb imp pres dep 2 sg | predicato    | 0 | parlare
      6 | quam      | quam      | conj                   | subordinante | 7 | quanto
      7 | te        | tu        | pron abl sg            | compagnia    | 5 | tu
      8 | cum       | cum       | prep                   | preposizione | 7 | con`,
    clauses: `
      principale  | ind   | 1-5 | tu
      comparativa | sub 1 | 6-8 | tu | loqueris`,
    constructions: `
      correlazione | 1 6 | Tam… quam introduce un paragone di uguaglianza: «tanto… quanto».`,
    literal: `5 parla | 3-4 con quello | 1-2 tanto francamente | 6 quanto | 8 7 [parli] con te`,
    note: "Loquere sembra un infinito, ma è l'imperativo del deponente loquor; l'avverbio diventa un complemento di modo.",
  },
];
