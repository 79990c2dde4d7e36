import type { SampleNotation } from "./sample-notation";

export const CAESAR_GAUL: SampleNotation[] = [
  {
    translation:
      "La Gallia, nel suo insieme, è divisa in tre parti: una la abitano i Belgi, un'altra gli Aquitani, la terza quelli che nella loro lingua si chiamano Celti, nella nostra Galli.",
    words: `
       1 | Gallia      | Gallia                  | noun nom f sg                | soggetto             | 2  | Gallia
       2 | est         | sum                     | verb ind pres act 3 sg       | copula               | 0  | essere
       3 | omnis       | omnis                   | adj nom f sg                 | attributo            | 1  | tutto
       4 | divisa      | divido                  | verb part perf pass nom f sg | nome_predicato       | 2  | dividere
       5 | in          | in                      | prep                         | preposizione         | 6  | in
       6 | partes      | pars                    | noun acc f pl                | moto_a_luogo         | 4  | parte
       7 | tres        | tres                    | num acc f pl                 | attributo            | 6  | tre
       8 | quarum      | qui                     | pron gen f pl                | partitivo            | 9  | il quale
       9 | unam        | unus                    | num acc f sg                 | oggetto              | 10 | uno
      10 | incolunt    | incolo                  | verb ind pres act 3 pl       | predicato            | 6  | abitare
      11 | Belgae      | Belgae, -arum, m. pl.   | noun nom m pl                | soggetto             | 10 | Belgi
      12 | aliam       | alius                   | pron acc f sg                | oggetto              | 10 | un altro
      13 | Aquitani    | Aquitani, -orum, m. pl. | noun nom m pl                | soggetto             | 10 | Aquitani
      14 | tertiam     | tertius                 | num acc f sg                 | oggetto              | 10 | terzo
      15 | qui         | qui                     | pron nom m pl                | soggetto             | 21 | il quale
      16 | ipsorum     | ipse                    | pron gen m pl                | specificazione       | 17 | egli stesso
      17 | lingua      | lingua                  | noun abl f sg                | limitazione          | 21 | lingua
      18 | Celtae      | Celtae, -arum, m. pl.   | noun nom m pl                | predicativo_soggetto | 21 | Celti
      19 | nostra      | noster                  | adj abl f sg                 | limitazione          | 21 | nostro
      20 | Galli       | Gallus, -i, m.          | noun nom m pl                | predicativo_soggetto | 21 | Gallo
      21 | appellantur | appello, -as, -avi, -atum, -are | verb ind pres pass 3 pl      | predicato            | 10 | chiamare`,
    clauses: `
      principale | ind     | 1-7
      relativa   | sub 1   | 8-11
      relativa   | coord 2 | 12-13 |        | incolunt
      relativa   | coord 2 | 14    | quelli | incolunt
      relativa   | sub 4   | 15-21`,
    constructions: `
      relativa | 8-14  | Quarum concorda in genere e numero con l'antecedente partes ed è un genitivo partitivo: «delle quali».
      relativa | 15-21 | L'antecedente di qui, il dimostrativo ii, è sottinteso: «quelli che».`,
    literal: `
      1 3 la Gallia tutta | 2 4 è divisa | 5 7 6 in tre parti | 8 delle quali | 11 i Belgi
      10 abitano | 9 una | 13 gli Aquitani | 12 un'altra | 14 la terza | 15 [quelli] che
      21 sono chiamati | 18 Celti | 17 16 nella lingua di loro stessi | 20 Galli | 19 nella nostra`,
    note: "Est divisa descrive uno stato e si rende con il presente; la relativa diventa un elenco dopo i due punti.",
  },
  {
    translation: "Tutti questi differiscono tra loro per lingua, istituzioni e leggi.",
    words: `
      1 | Hi         | hic        | pron nom m pl          | soggetto     | 8 | questo
      2 | omnes      | omnis      | adj nom m pl           | attributo    | 1 | tutto
      3 | lingua     | lingua     | noun abl f sg          | limitazione  | 8 | lingua
      4 | institutis | institutum | noun abl n pl          | limitazione  | 8 | istituzione
      5 | legibus    | lex        | noun abl f pl          | limitazione  | 8 | legge
      6 | inter      | inter      | prep                   | preposizione | 7 | tra
      7 | se         | sui        | pron acc m pl          | rapporto     | 8 | sé
      8 | differunt  | differo    | verb ind pres act 3 pl | predicato    | 0 | differire`,
    clauses: `principale | ind | 1-8`,
    literal: `
      2 1 tutti questi | 8 differiscono | 6-7 tra sé | 3 per lingua | 4 per istituzioni
      5 per leggi`,
    note: "Inter se ha valore reciproco, «tra loro»; l'elenco per asindeto in italiano si chiude con «e».",
  },
  {
    translation:
      "Il fiume Garonna separa i Galli dagli Aquitani, la Marna e la Senna li separano dai Belgi.",
    words: `
       1 | Gallos    | Gallus, -i, m.          | noun acc m pl          | oggetto        | 11 | Gallo
       2 | ab        | ab                      | prep                   | preposizione   | 3  | da
       3 | Aquitanis | Aquitani, -orum, m. pl. | noun abl m pl          | allontanamento | 11 | Aquitani
       4 | Garumna   | Garumna, -ae, m.        | noun nom m sg          | soggetto       | 11 | Garonna
       5 | flumen    | flumen                  | noun nom n sg          | apposizione    | 4  | fiume
       6 | a         | ab                      | prep                   | preposizione   | 7  | da
       7 | Belgis    | Belgae, -arum, m. pl.   | noun abl m pl          | allontanamento | 11 | Belgi
       8 | Matrona   | Matrona, -ae, m.        | noun nom m sg          | soggetto       | 11 | Marna
       9 | et        | et                      | conj                   | coordinante    | 10 | e
      10 | Sequana   | Sequana, -ae, m.        | noun nom m sg          | soggetto       | 11 | Senna
      11 | dividit   | divido                  | verb ind pres act 3 sg | predicato      | 0  | separare`,
    clauses: `
      principale | ind     | 1-5 |  | dividit
      principale | coord 1 | 6-11`,
    literal: `
      5 4 il fiume Garonna | 1 [separa] i Galli | 2-3 dagli Aquitani | 8-10 la Marna e la Senna
      11 [li] separa | 6-7 dai Belgi`,
    note: "Dividit è singolare perché i due fiumi formano un solo confine; in italiano va al plurale.",
  },
  {
    translation:
      "Di tutti questi i più valorosi sono i Belgi, perché sono lontanissimi dalla raffinatezza e dalla civiltà della provincia, molto di rado i mercanti si recano da loro e importano ciò che contribuisce a infiacchire gli animi, e sono i più vicini ai Germani, che abitano oltre il Reno e con i quali sono continuamente in guerra.",
    words: `
       1 | Horum        | hic                    | pron gen m pl           | partitivo      | 3  | questo
       2 | omnium       | omnis                  | adj gen m pl            | attributo      | 1  | tutto
       3 | fortissimi   | fortis                 | adj nom m pl sup        | nome_predicato | 4  | valoroso
       4 | sunt         | sum                    | verb ind pres act 3 pl  | copula         | 0  | essere
       5 | Belgae       | Belgae, -arum, m. pl.  | noun nom m pl           | soggetto       | 4  | Belgi
       6 | propterea    | propterea              | adv                     | avverbiale     | 4  | per questo
       7 | quod         | quod                   | conj                    | subordinante   | 14 | perché
       8 | a            | ab                     | prep                    | preposizione   | 9  | da
       9 | cultu        | cultus                 | noun abl m sg           | allontanamento | 14 | raffinatezza
      10 | atque        | atque                  | conj                    | coordinante    | 11 | e
      11 | humanitate   | humanitas              | noun abl f sg           | allontanamento | 14 | civiltà
      12 | provinciae   | provincia              | noun gen f sg           | specificazione | 11 | provincia
      13 | longissime   | longe                  | adv sup                 | avverbiale     | 14 | lontano
      14 | absunt       | absum                  | verb ind pres act 3 pl  | predicato      | 4  | distare
      15 | minime       | minime                 | adv                     | avverbiale     | 20 | pochissimo
      16 | que          | -que                   | conj                    | coordinante    | 21 | e
      17 | ad           | ad                     | prep                    | preposizione   | 18 | presso
      18 | eos          | is                     | pron acc m pl           | moto_a_luogo   | 21 | egli
      19 | mercatores   | mercator               | noun nom m pl           | soggetto       | 21 | mercante
      20 | saepe        | saepe                  | adv                     | avverbiale     | 21 | spesso
      21 | commeant     | commeo                 | verb ind pres act 3 pl  | predicato      | 4  | recarsi
      22 | atque        | atque                  | conj                    | coordinante    | 29 | e
      23 | ea           | is                     | pron acc n pl           | oggetto        | 29 | quello
      24 | quae         | qui                    | pron nom n pl           | soggetto       | 28 | il quale
      25 | ad           | ad                     | prep                    | preposizione   | 27 | a, per
      26 | effeminandos | effemino               | verb gerundive acc m pl | attributo      | 27 | infiacchire
      27 | animos       | animus                 | noun acc m pl           | fine           | 28 | animo
      28 | pertinent    | pertineo               | verb ind pres act 3 pl  | predicato      | 23 | contribuire
      29 | important    | importo                | verb ind pres act 3 pl  | predicato      | 4  | importare
      30 | proximi      | proximus               | adj nom m pl sup        | nome_predicato | 32 | il più vicino
      31 | que          | -que                   | conj                    | coordinante    | 32 | e
      32 | sunt         | sum                    | verb ind pres act 3 pl  | copula         | 4  | essere
      33 | Germanis     | Germani, -orum, m. pl. | noun dat m pl           | termine        | 30 | Germani
      34 | qui          | qui                    | pron nom m pl           | soggetto       | 37 | il quale
      35 | trans        | trans                  | prep                    | preposizione   | 36 | oltre
      36 | Rhenum       | Rhenus, -i, m.         | noun acc m sg           | stato_in_luogo | 37 | Reno
      37 | incolunt     | incolo                 | verb ind pres act 3 pl  | predicato      | 33 | abitare
      38 | quibus       | qui                    | pron abl m pl           | rapporto       | 42 | il quale
      39 | cum          | cum                    | prep                    | preposizione   | 38 | con
      40 | continenter  | continenter            | adv                     | avverbiale     | 42 | continuamente
      41 | bellum       | bellum                 | noun acc n sg           | oggetto        | 42 | guerra
      42 | gerunt       | gero                   | verb ind pres act 3 pl  | predicato      | 33 | fare, condurre`,
    clauses: `
      principale | ind             | 1-6
      causale    | sub 1           | 7-14     | i Belgi
      causale    | coord 2         | 15-21
      causale    | coord 3         | 22-23 29 | i mercanti
      relativa   | sub 4           | 24 28
      finale     | sub 5 implicita | 25-27
      causale    | coord 2         | 30-33    | i Belgi
      relativa   | sub 7           | 34-37
      relativa   | sub 7           | 38-42    | i Belgi`,
    constructions: `
      relativa  | 24-28 | Quae, neutro plurale, riprende ea ed è il soggetto di pertinent: «ciò che».
      gerundivo | 25-27 | Il gerundivo concorda con animos e, retto da ad, esprime il fine: «a infiacchire gli animi».
      relativa  | 34-37 | Qui si riferisce a Germanis ed è il soggetto di incolunt: «che abitano».
      relativa  | 38-42 | Quibuscum equivale a cum quibus e si riferisce ancora a Germanis: «con i quali».`,
    literal: `
      5 i Belgi | 4 sono | 3 i più valorosi | 2 1 di tutti questi | 6-7 per il fatto che
      14 distano | 13 moltissimo | 8-9 dalla raffinatezza | 10-11 e dalla civiltà
      12 della provincia | 16 19 e i mercanti | 15 20 pochissimo spesso | 21 si recano
      17-18 presso di loro | 22 29 e importano | 23 quelle cose | 24 che | 28 contribuiscono
      25 27 26 agli animi da infiacchire | 31-32 e sono | 30 i più vicini | 33 ai Germani
      34 che | 37 abitano | 35-36 oltre il Reno | 39 38 con i quali | 42 fanno | 41 guerra
      40 continuamente`,
    note: "Minime saepe diventa «molto di rado», e il gerundivo un infinito con il suo complemento oggetto.",
  },
  {
    translation:
      "Per questo motivo anche gli Elvezi superano in valore gli altri Galli, perché si scontrano con i Germani in combattimenti quasi quotidiani, quando li tengono lontani dal proprio territorio o fanno essi stessi guerra nel loro.",
    words: `
       1 | Qua        | qui                     | adj abl f sg           | attributo      | 3  | e questo
       2 | de         | de                      | prep                   | preposizione   | 3  | per
       3 | causa      | causa                   | noun abl f sg          | causa          | 9  | motivo
       4 | Helvetii   | Helvetii, -orum, m. pl. | noun nom m pl          | soggetto       | 9  | Elvezi
       5 | quoque     | quoque                  | adv                    | avverbiale     | 4  | anche
       6 | reliquos   | reliquus                | adj acc m pl           | attributo      | 7  | restante, altro
       7 | Gallos     | Gallus, -i, m.          | noun acc m pl          | oggetto        | 9  | Gallo
       8 | virtute    | virtus                  | noun abl f sg          | limitazione    | 9  | valore
       9 | praecedunt | praecedo                | verb ind pres act 3 pl | predicato      | 0  | superare
      10 | quod       | quod                    | conj                   | subordinante   | 16 | perché
      11 | fere       | fere                    | adv                    | avverbiale     | 12 | quasi
      12 | cotidianis | cotidianus              | adj abl n pl           | attributo      | 13 | quotidiano
      13 | proeliis   | proelium                | noun abl n pl          | mezzo          | 16 | combattimento
      14 | cum        | cum                     | prep                   | preposizione   | 15 | con
      15 | Germanis   | Germani, -orum, m. pl.  | noun abl m pl          | rapporto       | 16 | Germani
      16 | contendunt | contendo                | verb ind pres act 3 pl | predicato      | 9  | scontrarsi
      17 | cum        | cum                     | conj                   | subordinante   | 22 | quando
      18 | aut        | aut                     | conj                   | coordinante    | 22 | o
      19 | suis       | suus                    | adj abl m pl           | attributo      | 20 | proprio
      20 | finibus    | finis                   | noun abl m pl          | allontanamento | 22 | territorio (al plurale)
      21 | eos        | is                      | pron acc m pl          | oggetto        | 22 | egli
      22 | prohibent  | prohibeo                | verb ind pres act 3 pl | predicato      | 16 | tenere lontano
      23 | aut        | aut                     | conj                   | coordinante    | 29 | o
      24 | ipsi       | ipse                    | pron nom m pl          | soggetto       | 29 | egli stesso
      25 | in         | in                      | prep                   | preposizione   | 27 | in
      26 | eorum      | is                      | pron gen m pl          | specificazione | 27 | egli
      27 | finibus    | finis                   | noun abl m pl          | stato_in_luogo | 29 | territorio (al plurale)
      28 | bellum     | bellum                  | noun acc n sg          | oggetto        | 29 | guerra
      29 | gerunt     | gero                    | verb ind pres act 3 pl | predicato      | 16 | fare, condurre`,
    clauses: `
      principale | ind     | 1-9
      causale    | sub 1   | 10-16 | gli Elvezi
      temporale  | sub 2   | 17-22 | gli Elvezi
      temporale  | coord 3 | 23-29`,
    constructions: `
      nesso_relativo | 1-3   | A inizio di periodo qua equivale a et ea: «e per questo motivo».
      correlazione   | 18 23 | Aut… aut presenta due alternative che si escludono: «o… o».`,
    literal: `
      2 1 3 per il quale motivo | 5 4 anche gli Elvezi | 9 superano | 6-7 gli altri Galli
      8 in valore | 10 perché | 16 si scontrano | 14-15 con i Germani
      13 11-12 con combattimenti quasi quotidiani | 17 quando | 18 o | 21-22 li tengono lontani
      19-20 dal proprio territorio | 23 o | 24 essi stessi | 29 fanno | 28 guerra
      25 27 nel territorio | 26 di quelli`,
    note: "Il nesso relativo diventa un dimostrativo; suis si riferisce agli Elvezi, eorum ai Germani.",
  },
];
