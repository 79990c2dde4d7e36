import type { SampleNotation } from "./sample-notation";

export const PLATO_SOCRATES: SampleNotation[] = [
  {
    translation:
      "Mi parve che quest'uomo sembrasse sapiente a molte altre persone e soprattutto a sé stesso, ma che non lo fosse.",
    words: `
       1 | Ἔδοξέ     | δοκέω    | verb ind aor act 3 sg | predicato      | 0  | sembrare
       2 | μοι       | ἐγώ      | pron dat sg           | termine        | 1  | io
       3 | οὗτος     | οὗτος    | adj nom m sg          | attributo      | 5  | questo
       4 | ὁ         | ὁ        | art nom m sg          | articolo       | 5  | il
       5 | ἀνὴρ      | ἀνήρ     | noun nom m sg         | soggetto       | 1  | uomo
       6 | δοκεῖν    | δοκέω    | verb inf pres act     | predicato      | 1  | sembrare
       7 | μὲν       | μέν      | particle              | particella     | 6  | da un lato
       8 | εἶναι     | εἰμί     | verb inf pres act     | infinito_retto | 6  | essere
       9 | σοφὸς     | σοφός    | adj nom m sg          | nome_predicato | 8  | sapiente
      10 | ἄλλοις    | ἄλλος    | adj dat m pl          | attributo      | 13 | altro
      11 | τε        | τε       | conj                  | coordinante    | 13 | e
      12 | πολλοῖς   | πολύς    | adj dat m pl          | attributo      | 13 | molto
      13 | ἀνθρώποις | ἄνθρωπος | noun dat m pl         | termine        | 6  | uomo, persona
      14 | καὶ       | καί      | conj                  | coordinante    | 16 | e
      15 | μάλιστα   | μάλα     | adv sup               | avverbiale     | 16 | molto (al superlativo: soprattutto)
      16 | ἑαυτῷ     | ἑαυτοῦ   | pron dat m sg         | termine        | 6  | sé stesso
      17 | εἶναι     | εἰμί     | verb inf pres act     | copula         | 1  | essere
      18 | δ’        | δέ       | particle              | particella     | 17 | ma
      19 | οὔ        | οὐ       | adv                   | negazione      | 17 | non`,
    clauses: `
      principale | ind               | 1-5
      soggettiva | sub 1 implicita   | 6-16  | quest'uomo
      soggettiva | coord 2 implicita | 17-19 | quest'uomo`,
    constructions: `
      costruzione_personale | 1 3-6 17 | Ἔδοξε concorda con il nominativo ὁ ἀνήρ e regge gli infiniti δοκεῖν ed εἶναι. In italiano diventa impersonale: «mi parve che».
      correlazione          | 7 18     | Μέν… δέ oppone il sembrare all'essere: basta tradurre δέ con «ma».
      correlazione          | 11 14    | Τε… καί lega strettamente due termini: «sia… sia», o una sola «e».`,
    literal: `
      3-5 quest'uomo | 1 parve | 2 a me | 7 da un lato | 6 sembrare | 8 essere | 9 sapiente
      11-12 10 13 sia a molti altri uomini | 14-16 sia soprattutto a sé stesso | 18 dall'altro
      19 17 non esser[lo]`,
    note: "La costruzione personale di δοκέω diventa impersonale, e μέν non si traduce.",
  },
  {
    translation: "E poi cercavo di mostrargli che credeva di essere sapiente, ma non lo era.",
    words: `
       1 | καί       | καί      | conj                   | coordinante    | 3  | e
       2 | ἔπειτα    | ἔπειτα   | adv                    | avverbiale     | 3  | poi
       3 | ἐπειρώμην | πειράω   | verb ind impf mp 1 sg  | predicato      | 0  | cercare, tentare
       4 | αὐτῷ      | αὐτός    | pron dat m sg          | termine        | 5  | lui
       5 | δεικνύναι | δείκνυμι | verb inf pres act      | infinito_retto | 3  | mostrare
       6 | ὅτι       | ὅτι      | conj                   | subordinante   | 7  | che
       7 | οἴοιτο    | οἴομαι   | verb opt pres mp 3 sg  | predicato      | 5  | credere
       8 | μὲν       | μέν      | particle               | particella     | 7  | da un lato
       9 | εἶναι     | εἰμί     | verb inf pres act      | copula         | 7  | essere
      10 | σοφός     | σοφός    | adj nom m sg           | nome_predicato | 9  | sapiente
      11 | εἴη       | εἰμί     | verb opt pres act 3 sg | copula         | 5  | essere
      12 | δ’        | δέ       | particle               | particella     | 11 | ma
      13 | οὔ        | οὐ       | adv                    | negazione      | 11 | non`,
    clauses: `
      principale   | ind             | 1-5   | io
      dichiarativa | sub 1           | 6-8   | egli
      oggettiva    | sub 2 implicita | 9-10  | egli
      dichiarativa | coord 2         | 11-13 | egli`,
    constructions: `
      dichiarativa     | 6-13 | Ὅτι dipende da δεικνύναι e introduce due verbi contrapposti da μέν… δέ: «che credeva…, ma non era».
      ottativo_obliquo | 7 11 | Dopo il tempo storico ἐπειρώμην, οἴοιτο ed εἴη stanno al posto dell'indicativo e si traducono con l'imperfetto.
      infinitiva       | 9-10 | Il soggetto è lo stesso di οἴοιτο, perciò non è espresso e σοφός è al nominativo: «di essere sapiente».`,
    literal: `
      1-2 e poi | 3 cercavo | 5 di mostrare | 4 a lui | 6 che | 8 da un lato | 7 credeva
      9 di essere | 10 sapiente | 12 dall'altro | 13 11 non [lo] era`,
    note: "Κἄπειτα è la crasi di καὶ ἔπειτα; la coppia μέν… δέ si riduce a «ma».",
  },
  {
    translation: "Perciò dunque divenni odioso a lui e a molti dei presenti.",
    words: `
      1 | Ἐντεῦθεν  | ἐντεῦθεν | adv                         | avverbiale  | 5 | da qui, perciò
      2 | οὖν       | οὖν      | particle                    | particella  | 5 | dunque
      3 | τούτῳ     | οὗτος    | pron dat m sg               | termine     | 5 | questo
      4 | τε        | τε       | conj                        | coordinante | 3 | e
      5 | ἀπηχθόμην | ἀπεχθάνομαι, ἀπεχθήσομαι, ἀπηχθόμην, ἀπήχθημαι | verb ind aor mid 1 sg       | predicato   | 0 | diventare odioso
      6 | καὶ       | καί      | conj                        | coordinante | 7 | e
      7 | πολλοῖς   | πολύς    | adj dat m pl                | termine     | 5 | molto
      8 | τῶν       | ὁ        | art gen m pl                | articolo    | 9 | il
      9 | παρόντων  | πάρειμι  | verb part pres act gen m pl | partitivo   | 7 | essere presente`,
    clauses: `principale | ind | 1-9 | io`,
    constructions: `
      correlazione            | 4 6 | Τε… καί unisce τούτῳ e πολλοῖς: «sia… sia».
      participio_sostantivato | 8-9 | Con l'articolo e senza un nome, il participio vale da sostantivo: «i presenti».`,
    literal: `
      1 da qui | 2 dunque | 5 divenni odioso | 4 3 sia a costui | 6-7 sia a molti
      8-9 di quelli che erano presenti`,
    note: "L'avverbio di luogo ἐντεῦθεν ha qui valore causale.",
  },
  {
    translation:
      "Comunque, mentre me ne andavo, riflettevo tra me che io ero più sapiente di quest'uomo.",
    words: `
       1 | Πρὸς       | πρός      | prep                        | preposizione   | 2  | verso
       2 | ἐμαυτὸν    | ἐμαυτοῦ   | pron acc m sg               | rapporto       | 6  | me stesso
       3 | δ’         | δέ        | particle                    | particella     | 6  | ma
       4 | οὖν        | οὖν       | particle                    | particella     | 6  | dunque
       5 | ἀπιὼν      | ἄπειμι    | verb part pres act nom m sg | predicato      | 6  | andarsene
       6 | ἐλογιζόμην | λογίζομαι | verb ind impf mp 1 sg       | predicato      | 0  | riflettere
       7 | ὅτι        | ὅτι       | conj                        | subordinante   | 14 | che
       8 | τούτου     | οὗτος     | adj gen m sg                | attributo      | 11 | questo
       9 | μὲν        | μέν       | particle                    | particella     | 14 | certo
      10 | τοῦ        | ὁ         | art gen m sg                | articolo       | 11 | il
      11 | ἀνθρώπου   | ἄνθρωπος  | noun gen m sg               | paragone       | 13 | uomo, persona
      12 | ἐγὼ        | ἐγώ       | pron nom sg                 | soggetto       | 14 | io
      13 | σοφώτερός  | σοφός     | adj nom m sg comp           | nome_predicato | 14 | sapiente
      14 | εἰμι       | εἰμί      | verb ind pres act 1 sg      | copula         | 6  | essere`,
    clauses: `
      principale   | ind             | 1-4 6 | io
      temporale    | sub 1 implicita | 5     | io
      dichiarativa | sub 1           | 7-14`,
    constructions: `
      participio_congiunto | 5    | Ἀπιών concorda con il soggetto sottinteso e indica contemporaneità: «mentre me ne andavo».
      dichiarativa         | 7-14 | Ὅτι dipende da ἐλογιζόμην. Il greco conserva il presente del pensiero diretto; l'italiano usa l'imperfetto.`,
    literal: `
      3-4 ma dunque | 5 andandomene | 6 riflettevo | 1-2 verso me stesso | 7 che | 12 io
      14 sono | 9 certo | 13 più sapiente | 8 10-11 di quest'uomo`,
    note: "Δ’ οὖν riprende il filo del racconto, «comunque»; il participio diventa una temporale esplicita.",
  },
  {
    translation:
      "È probabile infatti che nessuno di noi due sappia nulla di bello e di buono; ma costui crede di sapere qualcosa pur non sapendo, mentre io, come appunto non so, neppure credo di sapere.",
    words: `
       1 | Κινδυνεύει | κινδυνεύω | verb ind pres act 3 sg      | predicato      | 0  | rischiare, essere probabile
       2 | μὲν        | μέν       | particle                    | particella     | 1  | certo
       3 | γὰρ        | γάρ       | particle                    | particella     | 1  | infatti
       4 | ἡμῶν       | ἡμεῖς     | pron gen pl                 | partitivo      | 5  | noi
       5 | οὐδέτερος  | οὐδέτερος | pron nom m sg               | soggetto       | 1  | nessuno dei due
       6 | οὐδὲν      | οὐδείς    | pron acc n sg               | oggetto        | 10 | nessuno, nulla
       7 | καλὸν      | καλός     | adj acc n sg                | attributo      | 6  | bello
       8 | καί        | καί       | conj                        | coordinante    | 9  | e
       9 | ἀγαθόν     | ἀγαθός    | adj acc n sg                | attributo      | 6  | buono
      10 | εἰδέναι    | οἶδα      | verb inf perf act           | infinito_retto | 1  | sapere
      11 | ἀλλ’       | ἀλλά      | conj                        | coordinante    | 14 | ma
      12 | οὗτος      | οὗτος     | pron nom m sg               | soggetto       | 14 | questo
      13 | μὲν        | μέν       | particle                    | particella     | 14 | da un lato
      14 | οἴεταί     | οἴομαι    | verb ind pres mp 3 sg       | predicato      | 0  | credere
      15 | τι         | τις       | pron acc n sg               | oggetto        | 16 | qualcuno, qualcosa
      16 | εἰδέναι    | οἶδα      | verb inf perf act           | predicato      | 14 | sapere
      17 | οὐκ        | οὐ        | adv                         | negazione      | 18 | non
      18 | εἰδώς      | οἶδα      | verb part perf act nom m sg | predicato      | 12 | sapere
      19 | ἐγὼ        | ἐγώ       | pron nom sg                 | soggetto       | 26 | io
      20 | δέ         | δέ        | particle                    | particella     | 26 | invece
      21 | ὥσπερ      | ὥσπερ     | conj                        | subordinante   | 24 | come
      22 | οὖν        | οὖν       | particle                    | particella     | 24 | appunto
      23 | οὐκ        | οὐ        | adv                         | negazione      | 24 | non
      24 | οἶδα       | οἶδα      | verb ind perf act 1 sg      | predicato      | 26 | sapere
      25 | οὐδὲ       | οὐδέ      | adv                         | negazione      | 26 | neppure
      26 | οἴομαι     | οἴομαι    | verb ind pres mp 1 sg       | predicato      | 0  | credere`,
    clauses: `
      principale  | ind             | 1-10
      principale  | coord 1         | 11-14
      oggettiva   | sub 2 implicita | 15-16 | costui
      concessiva  | sub 2 implicita | 17-18 | costui
      principale  | coord 2         | 19-20 25-26
      comparativa | sub 5           | 21-24 | io`,
    constructions: `
      correlazione         | 13 20 | Μέν… δέ oppone οὗτος a ἐγώ: «costui…, mentre io».
      infinitiva           | 15-16 | Oggettiva retta da οἴεται, con lo stesso soggetto: «di sapere qualcosa».
      participio_congiunto | 17-18 | Εἰδώς concorda con οὗτος e ha valore concessivo: «pur non sapendo».`,
    literal: `
      3 2 infatti | 5 nessuno dei due | 4 di noi | 1 rischia | 10 di sapere | 6 nulla
      7-9 bello e buono | 11 ma | 12-13 costui da un lato | 14 crede | 16 di sapere
      15 qualcosa | 17-18 non sapendo | 19-20 io invece | 21-22 come appunto | 23-24 non so
      25 neppure | 26 credo [di sapere]`,
    note: "Κινδυνεύω con l'infinito significa «è probabile che»; il perfetto οἶδα ha valore di presente.",
  },
];
