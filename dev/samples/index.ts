import type { Language } from "@chiosa/grammar";

export type SampleText = {
  /** Also the file name of the sample's photo and analysis. */
  name: string;
  title: string;
  author: string;
  language: Language;
  sourceText: string;
};

/** Public-domain texts, with the small adaptations that a school anthology makes. */
export const SAMPLE_TEXTS: [SampleText, ...SampleText[]] = [
  {
    // Hannibal 5
    name: "nepos-hannibal",
    title: "Annibale e lo stratagemma dei buoi",
    author: "Cornelio Nepote",
    language: "la",
    sourceText: [
      "Hannibal, hac pugna pugnata, Romam profectus est nullo resistente.",
      "In propinquis urbi montibus moratus est.",
      "Cum aliquot ibi dies castra habuisset et Capuam reverteretur, Quintus Fabius Maximus, dictator Romanus, in agro Falerno ei se obiecit.",
      "Hic, clausus locorum angustiis, noctu sine ullo detrimento exercitus se expedivit Fabioque, callidissimo imperatori, dedit verba.",
      "Namque obducta nocte sarmenta in cornibus iuvencorum deligata incendit eiusque generis multitudinem magnam dispalatam immisit.",
      "Quo repentino obiecto visu tantum terrorem iniecit exercitui Romanorum, ut egredi extra vallum nemo sit ausus.",
    ].join(" "),
  },
  {
    // De bello Gallico 1.1
    name: "caesar-gaul",
    title: "La Gallia e i suoi popoli",
    author: "Cesare",
    language: "la",
    sourceText: [
      "Gallia est omnis divisa in partes tres, quarum unam incolunt Belgae, aliam Aquitani, tertiam qui ipsorum lingua Celtae, nostra Galli appellantur.",
      "Hi omnes lingua, institutis, legibus inter se differunt.",
      "Gallos ab Aquitanis Garumna flumen, a Belgis Matrona et Sequana dividit.",
      "Horum omnium fortissimi sunt Belgae, propterea quod a cultu atque humanitate provinciae longissime absunt, minimeque ad eos mercatores saepe commeant atque ea quae ad effeminandos animos pertinent important, proximique sunt Germanis, qui trans Rhenum incolunt, quibuscum continenter bellum gerunt.",
      "Qua de causa Helvetii quoque reliquos Gallos virtute praecedunt, quod fere cotidianis proeliis cum Germanis contendunt, cum aut suis finibus eos prohibent aut ipsi in eorum finibus bellum gerunt.",
    ].join(" "),
  },
  {
    // Breviarium 2.14
    name: "eutropius-fabricius",
    title: "L'onestà di Fabrizio",
    author: "Eutropio",
    language: "la",
    sourceText: [
      "Interiecto anno contra Pyrrhum Fabricius est missus, qui prius inter legatos sollicitari non poterat, quarta regni parte promissa.",
      "Tum, cum vicina castra ipse et rex haberent, medicus Pyrrhi nocte ad eum venit, promittens veneno se Pyrrhum occisurum, si sibi aliquid polliceretur.",
      "Quem Fabricius vinctum reduci iussit ad dominum Pyrrhoque dici quae contra caput eius medicus spopondisset.",
      "Tum rex admiratus eum dixisse fertur: «Ille est Fabricius, qui difficilius ab honestate quam sol a cursu suo averti potest».",
    ].join(" "),
  },
  {
    // Epistulae ad Lucilium 3.2
    name: "seneca-friendship",
    title: "La vera amicizia",
    author: "Seneca",
    language: "la",
    sourceText: [
      "Si aliquem amicum existimas cui non tantundem credis quantum tibi, vehementer erras et non satis nosti vim verae amicitiae.",
      "Tu vero omnia cum amico delibera, sed de ipso prius.",
      "Post amicitiam credendum est, ante amicitiam iudicandum.",
      "Isti vero praepostere officia permiscent qui, contra praecepta Theophrasti, cum amaverunt iudicant, et non amant cum iudicaverunt.",
      "Diu cogita an tibi in amicitiam aliquis recipiendus sit.",
      "Cum placuerit fieri, toto illum pectore admitte.",
      "Tam audaciter cum illo loquere quam tecum.",
    ].join(" "),
  },
  {
    // Fables, Perry 150
    name: "aesop-lion-mouse",
    title: "Il leone e il topo riconoscente",
    author: "Esopo",
    language: "grc",
    sourceText: [
      "Λέοντος κοιμωμένου μῦς τῷ σώματι ἐπέδραμεν.",
      "Ὁ δὲ ἐξαναστὰς καὶ συλλαβὼν αὐτὸν ἔμελλε καταθοινήσασθαι.",
      "Τοῦ δὲ δεηθέντος μεθεῖναι αὐτὸν καὶ λέγοντος ὅτι σωθεὶς χάριτας αὐτῷ ἀποδώσει, γελάσας ἀπέλυσεν αὐτόν.",
      "Συνέβη δὲ αὐτὸν μετ’ οὐ πολὺ τῇ τοῦ μυὸς χάριτι περισωθῆναι.",
      "Ἐπειδὴ γὰρ συλληφθεὶς ὑπό τινων κυνηγετῶν κάλῳ ἐδέθη τινὶ δένδρῳ, ἀκούσας ὁ μῦς αὐτοῦ στένοντος τὸν κάλων περιέτραγεν.",
      "Καὶ λύσας αὐτόν, «Νῦν εὖ ἴσθι», ἔφη, «ὅτι ἔστι καὶ παρὰ μυσὶ χάρις».",
    ].join(" "),
  },
  {
    // Apology 21c-d
    name: "plato-socrates",
    title: "Socrate sa di non sapere",
    author: "Platone",
    language: "grc",
    sourceText: [
      "Ἔδοξέ μοι οὗτος ὁ ἀνὴρ δοκεῖν μὲν εἶναι σοφὸς ἄλλοις τε πολλοῖς ἀνθρώποις καὶ μάλιστα ἑαυτῷ, εἶναι δ’ οὔ.",
      "Κἄπειτα ἐπειρώμην αὐτῷ δεικνύναι ὅτι οἴοιτο μὲν εἶναι σοφός, εἴη δ’ οὔ.",
      "Ἐντεῦθεν οὖν τούτῳ τε ἀπηχθόμην καὶ πολλοῖς τῶν παρόντων.",
      "Πρὸς ἐμαυτὸν δ’ οὖν ἀπιὼν ἐλογιζόμην ὅτι τούτου μὲν τοῦ ἀνθρώπου ἐγὼ σοφώτερός εἰμι.",
      "Κινδυνεύει μὲν γὰρ ἡμῶν οὐδέτερος οὐδὲν καλὸν κἀγαθὸν εἰδέναι, ἀλλ’ οὗτος μὲν οἴεταί τι εἰδέναι οὐκ εἰδώς, ἐγὼ δέ, ὥσπερ οὖν οὐκ οἶδα, οὐδὲ οἴομαι.",
    ].join(" "),
  },
];
