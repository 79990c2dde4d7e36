import type { SampleNotation } from "./sample-notation";

export const AESOP_LION_MOUSE: SampleNotation[] = [
  {
    translation: "Mentre un leone dormiva, un topo gli corse sul corpo.",
    words: `
      1 | Λέοντος    | λέων         | noun gen m sg              | soggetto  | 2 | leone
      2 | κοιμωμένου | κοιμάω, κοιμήσω, ἐκοίμησα, κεκοίμημαι, ἐκοιμήθην | verb part pres mp gen m sg | predicato | 6 | dormire (al medio)
      3 | μῦς        | μῦς, μυός, ὁ | noun nom m sg              | soggetto  | 6 | topo
      4 | τῷ         | ὁ            | art dat n sg               | articolo  | 5 | il
      5 | σώματι     | σῶμα         | noun dat n sg              | retto     | 6 | corpo
      6 | ἐπέδραμεν  | ἐπιτρέχω     | verb ind aor act 3 sg      | predicato | 0 | correre sopra`,
    clauses: `
      temporale  | sub 2 implicita | 1-2
      principale | ind             | 3-6`,
    constructions: `
      genitivo_assoluto | 1-2 | Λέοντος e il participio κοιμωμένου sono in genitivo. Il presente indica contemporaneità: «mentre un leone dormiva».`,
    literal: `2 dormendo | 1 un leone | 3 un topo | 6 corse sopra | 4-5 al corpo`,
    note: "Il genitivo assoluto diventa una temporale esplicita; l'articolo τῷ ha valore possessivo.",
  },
  {
    translation: "Quello, alzatosi, lo afferrò e stava per divorarlo.",
    words: `
      1 | Ὁ               | ὁ          | art nom m sg               | soggetto       | 7 | quello
      2 | δὲ              | δέ         | particle                   | particella     | 7 | e
      3 | ἐξαναστὰς       | ἐξανίστημι | verb part aor act nom m sg | predicato      | 1 | alzarsi
      4 | καὶ             | καί        | conj                       | coordinante    | 5 | e
      5 | συλλαβὼν        | συλλαμβάνω | verb part aor act nom m sg | predicato      | 1 | afferrare
      6 | αὐτὸν           | αὐτός      | pron acc m sg              | oggetto        | 5 | lui
      7 | ἔμελλε          | μέλλω      | verb ind impf act 3 sg     | servile        | 0 | stare per
      8 | καταθοινήσασθαι | καταθοινάω, καταθοινήσω, κατεθοίνησα | verb inf aor mid           | infinito_retto | 7 | divorare`,
    clauses: `
      principale | ind               | 1-2 7-8
      temporale  | sub 1 implicita   | 3   | il leone
      temporale  | coord 2 implicita | 4-6 | il leone`,
    constructions: `
      participio_congiunto | 3   | Ἐξαναστάς, aoristo III intransitivo, concorda con il soggetto e indica anteriorità: «alzatosi».
      participio_congiunto | 5-6 | Συλλαβών, aoristo II, concorda con il soggetto e regge αὐτόν: «dopo averlo afferrato».
      perifrastica         | 7-8 | Μέλλω con l'infinito esprime un'azione imminente, come la perifrastica attiva latina: «stava per».`,
    literal: `
      2 1 e quello | 3 essendosi alzato | 4-5 e avendo afferrato | 6 lui | 7 stava per
      8 divorar[lo]`,
    note: "In ὁ δέ l'articolo vale da pronome e segnala che il soggetto è cambiato: ora è il leone.",
  },
  {
    translation:
      "Ma poiché il topo lo pregò di lasciarlo andare, dicendo che, se si fosse salvato, gli avrebbe ricambiato il favore, il leone scoppiò a ridere e lo liberò.",
    words: `
       1 | Τοῦ       | ὁ         | art gen m sg                | soggetto     | 3  | quello
       2 | δὲ        | δέ        | particle                    | particella   | 14 | ma
       3 | δεηθέντος | δέομαι    | verb part aor pass gen m sg | predicato    | 14 | pregare
       4 | μεθεῖναι  | μεθίημι   | verb inf aor act            | predicato    | 3  | lasciare andare
       5 | αὐτὸν     | αὐτός     | pron acc m sg               | oggetto      | 4  | lui
       6 | καὶ       | καί       | conj                        | coordinante  | 7  | e
       7 | λέγοντος  | λέγω      | verb part pres act gen m sg | predicato    | 14 | dire
       8 | ὅτι       | ὅτι       | conj                        | subordinante | 12 | che
       9 | σωθεὶς    | σῴζω      | verb part aor pass nom m sg | predicato    | 12 | salvare
      10 | χάριτας   | χάρις     | noun acc f pl               | oggetto      | 12 | favore
      11 | αὐτῷ      | αὐτός     | pron dat m sg               | termine      | 12 | lui
      12 | ἀποδώσει  | ἀποδίδωμι | verb ind fut act 3 sg       | predicato    | 7  | ricambiare
      13 | γελάσας   | γελάω     | verb part aor act nom m sg  | predicato    | 14 | ridere
      14 | ἀπέλυσεν  | ἀπολύω    | verb ind aor act 3 sg       | predicato    | 0  | liberare
      15 | αὐτόν     | αὐτός     | pron acc m sg               | oggetto      | 14 | lui`,
    clauses: `
      causale      | sub 2 implicita   | 1 3
      principale   | ind               | 2 14-15 | il leone
      oggettiva    | sub 1 implicita   | 4-5     | il leone
      causale      | coord 1 implicita | 6-7     | il topo
      dichiarativa | sub 4             | 8 10-12 | il topo
      condizionale | sub 5 implicita   | 9       | il topo
      temporale    | sub 2 implicita   | 13      | il leone`,
    constructions: `
      genitivo_assoluto    | 1 3-7 | Τοῦ, con valore di pronome, è il soggetto dei participi δεηθέντος e λέγοντος. Il valore è causale: «poiché quello pregò».
      dichiarativa         | 8-12  | Ὅτι dipende da λέγοντος. Il greco conserva il futuro del discorso diretto; l'italiano usa il condizionale passato.
      participio_congiunto | 9     | Σωθείς concorda con il soggetto sottinteso di ἀποδώσει e ha valore ipotetico: «se si fosse salvato».
      participio_congiunto | 13    | Γελάσας concorda con il soggetto sottinteso, il leone. L'aoristo coglie l'inizio dell'azione: «scoppiato a ridere».`,
    literal: `
      2 ma | 3 avendo pregato | 1 quello | 4 di lasciare andare | 5 lui | 6-7 e dicendo | 8 che
      9 salvato | 12 ricambierà | 10 i favori | 11 a lui | 13 [il leone] avendo riso
      14 liberò | 15 lui`,
    note: "Il genitivo assoluto diventa una causale esplicita, e i due soggetti vengono nominati per chiarezza.",
  },
  {
    translation: "Accadde che, non molto dopo, egli fu salvato dalla riconoscenza del topo.",
    words: `
       1 | Συνέβη      | συμβαίνω     | verb ind aor act 3 sg | predicato         | 0  | accadere
       2 | δὲ          | δέ           | particle              | particella        | 1  | e
       3 | αὐτὸν       | αὐτός        | pron acc m sg         | soggetto          | 11 | lui
       4 | μετ’        | μετά         | prep                  | preposizione      | 6  | dopo
       5 | οὐ          | οὐ           | adv                   | negazione         | 6  | non
       6 | πολὺ        | πολύς        | adj acc n sg          | tempo_determinato | 11 | molto
       7 | τῇ          | ὁ            | art dat f sg          | articolo          | 10 | il
       8 | τοῦ         | ὁ            | art gen m sg          | articolo          | 9  | il
       9 | μυὸς        | μῦς, μυός, ὁ | noun gen m sg         | specificazione    | 10 | topo
      10 | χάριτι      | χάρις        | noun dat f sg         | causa_efficiente  | 11 | riconoscenza
      11 | περισωθῆναι | περισῴζω, περισώσω, περιέσωσα, περιεσώθην | verb inf aor pass     | predicato         | 1  | salvare`,
    clauses: `
      principale | ind             | 1-2
      soggettiva | sub 1 implicita | 3-11`,
    constructions: `
      infinitiva | 3-11 | Soggettiva retta dall'impersonale συνέβη, con il soggetto αὐτόν in accusativo: «accadde che egli fu salvato».`,
    literal: `
      2 1 e accadde | 3 lui | 11 essere salvato | 4-6 dopo non molto | 7 10 dalla riconoscenza
      8-9 del topo`,
    note: "L'infinitiva diventa una frase con «che», e il suo soggetto passa dall'accusativo a «egli».",
  },
  {
    translation:
      "Infatti, quando fu catturato da alcuni cacciatori e legato a un albero con una fune, il topo lo sentì gemere e rosicchiò la fune.",
    words: `
       1 | Ἐπειδὴ      | ἐπειδή            | conj                        | subordinante        | 8  | quando
       2 | γὰρ         | γάρ               | particle                    | particella          | 18 | infatti
       3 | συλληφθεὶς  | συλλαμβάνω        | verb part aor pass nom m sg | predicato           | 8  | catturare
       4 | ὑπό         | ὑπό               | prep                        | preposizione        | 6  | da
       5 | τινων       | τις               | adj gen m pl                | attributo           | 6  | un, qualche
       6 | κυνηγετῶν   | κυνηγέτης, -ου, ὁ | noun gen m pl               | agente              | 3  | cacciatore
       7 | κάλῳ        | κάλως, -ω, ὁ      | noun dat m sg               | mezzo               | 8  | fune
       8 | ἐδέθη       | δέω, δήσω, ἔδησα, δέδεκα, δέδεμαι, ἐδέθην | verb ind aor pass 3 sg      | predicato           | 18 | legare
       9 | τινὶ        | τις               | adj dat n sg                | attributo           | 10 | un, qualche
      10 | δένδρῳ      | δένδρον           | noun dat n sg               | termine             | 8  | albero
      11 | ἀκούσας     | ἀκούω             | verb part aor act nom m sg  | predicato           | 13 | sentire
      12 | ὁ           | ὁ                 | art nom m sg                | articolo            | 13 | il
      13 | μῦς         | μῦς, μυός, ὁ      | noun nom m sg               | soggetto            | 18 | topo
      14 | αὐτοῦ       | αὐτός             | pron gen m sg               | retto               | 11 | lui
      15 | στένοντος   | στένω             | verb part pres act gen m sg | predicativo_oggetto | 11 | gemere
      16 | τὸν         | ὁ                 | art acc m sg                | articolo            | 17 | il
      17 | κάλων       | κάλως, -ω, ὁ      | noun acc m sg               | oggetto             | 18 | fune
      18 | περιέτραγεν | περιτρώγω, περιτρώξομαι, περιέτραγον | verb ind aor act 3 sg       | predicato           | 0  | rosicchiare`,
    clauses: `
      temporale  | sub 2           | 1 7-10   | il leone
      principale | ind             | 2 12-13 16-18
      temporale  | sub 1 implicita | 3-6      | il leone
      temporale  | sub 2 implicita | 11 14-15 | il topo`,
    constructions: `
      participio_congiunto   | 3-6      | Συλληφθείς concorda con il soggetto sottinteso, il leone, e precede nel tempo ἐδέθη: «dopo essere stato catturato».
      participio_congiunto   | 11 14-15 | Ἀκούσας concorda con ὁ μῦς e indica anteriorità: «avendolo sentito».
      participio_predicativo | 14-15    | Ἀκούω regge il genitivo αὐτοῦ, e il participio dice che cosa si sente fare: «lo sentì gemere».`,
    literal: `
      2 infatti | 1 quando | 3 [il leone] catturato | 4-6 da alcuni cacciatori | 8 fu legato
      7 con una fune | 9-10 a un albero | 12-13 il topo | 11 avendo sentito | 14 lui
      15 che gemeva | 18 rosicchiò | 16-17 la fune`,
    note: "I participi congiunti diventano verbi coordinati, il participio predicativo un infinito.",
  },
  {
    translation:
      "E dopo averlo liberato disse: «Ora sappi bene che anche tra i topi esiste la riconoscenza».",
    words: `
       1 | Καὶ   | καί          | conj                       | coordinante    | 7  | e
       2 | λύσας | λύω          | verb part aor act nom m sg | predicato      | 7  | liberare
       3 | αὐτόν | αὐτός        | pron acc m sg              | oggetto        | 2  | lui
       4 | Νῦν   | νῦν          | adv                        | avverbiale     | 6  | ora
       5 | εὖ    | εὖ           | adv                        | avverbiale     | 6  | bene
       6 | ἴσθι  | οἶδα         | verb imp perf act 2 sg     | predicato      | 0  | sapere
       7 | ἔφη   | φημί         | verb ind impf act 3 sg     | predicato      | 0  | dire
       8 | ὅτι   | ὅτι          | conj                       | subordinante   | 9  | che
       9 | ἔστι  | εἰμί         | verb ind pres act 3 sg     | predicato      | 6  | esistere
      10 | καὶ   | καί          | adv                        | avverbiale     | 12 | anche
      11 | παρὰ  | παρά         | prep                       | preposizione   | 12 | presso
      12 | μυσὶ  | μῦς, μυός, ὁ | noun dat m pl              | stato_in_luogo | 9  | topo
      13 | χάρις | χάρις        | noun nom f sg              | soggetto       | 9  | riconoscenza`,
    clauses: `
      principale   | ind             | 1 7 | il topo
      temporale    | sub 1 implicita | 2-3 | il topo
      principale   | ind             | 4-6 | tu
      dichiarativa | sub 3           | 8-13`,
    constructions: `
      participio_congiunto | 2-3  | Λύσας concorda con il soggetto sottinteso di ἔφη e indica anteriorità: «dopo averlo liberato».
      dichiarativa         | 8-13 | Ὅτι con l'indicativo dipende da ἴσθι, che qui è l'imperativo di οἶδα e non di εἰμί: «sappi che».`,
    literal: `
      1 e | 2 avendo liberato | 3 lui | 7 diceva | 4 ora | 6 sappi | 5 bene | 8 che
      13 la riconoscenza | 9 esiste | 10-12 anche presso i topi`,
    note: "Ἔφη, inserito nel discorso diretto, in italiano lo precede e si rende con il passato remoto.",
  },
];
