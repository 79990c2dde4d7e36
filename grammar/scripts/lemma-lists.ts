// Model-written lists of what Whitaker's records leave unmarked.
import { createWordSet } from "../src/text/characters";

/** Archaic or late byforms that he ranks with the usual word, by part of speech. */
export const BYFORM_LEMMAS: Record<string, ReadonlySet<string>> = {
  verb: createWordSet(`
    adolor adorio aemulo aestumo affector affundor alienor amplexo anteo antideo antisto arbitro
    arcersio arcessio arco arcto aspargo aucupo auguro ausculor bellor blandio caeno capisso capso
    circuago circumplecto circumsideo claudeo cludo coarcto coeno coherceo comito commuro conquaero
    consacro conspargo contemplo contempno corior dehibeo demolio digno exhorto existumo fervo
    frustro gnascor gnosco gnovi illinio marco miro misero modero moereo negotio oprepo pacisco
    partio poenio poenior poeniteo populo praedo praehendo praendo prebeo proco punior refulgo
    remunero repperio reverto sepio similo subvento suffrago torto trafero trusito truso tumultuo
    tuor tuto venero vigesco vivesco`),
  noun: createWordSet(`
    Alpis Gigans Iovis Penas aecor aecum aevitas arbiterium arcs arquus articlus artufex asta
    auraculum caesna caetus carnis carta cauitio chors circlus clostrum cluens clustrum coda colos
    cors extremi faux femen fericulum feria fidis gruis itiner iuger kadamitas kalumnia kaput kardo
    labos lact lacte lecti locum optimas pane plebes prex procer relicum relicuum scola suptilitas
    vatis viscer`),
  adj: createWordSet(`
    aecus aeviternus anticus anticuus anus ardus caeterus caldus caputalis citer clusus complus
    compostus exter fraglans iens infer karus maxumus necessis pessumus plerus polus proxumus relicus
    relicuus rutundus suptilis veter`),
  adv: createWordSet("adhoc anteida antidea coque maxume quom quorsom quosum"),
  num: createWordSet("bes quinctus vigensumus"),
};

/** Verbs with no personal passive in prose. */
export const INTRANSITIVE_LEMMA = new RegExp(
  `^(${[
    "(ad|per|e|de|ob|re|sub|super|inter|pro)?venio",
    "(abs|ac|de|dis|ex|in|inter|pro|re|se|suc)?cedo",
    "(ac|con|de|ex|in|oc|pro|re|suc)?curro",
    "(ab|co|deper|ex|inter|intro|per|prod|red|ven)eo",
    "(per|re)?maneo",
    "(au|con|per|pro|trans)fugio",
    "(as|con|ex|in|re)?surgo",
    "(de|ex|in|ob|re|sub)sisto",
    "(di|ex|in|ob|per|re)sto",
    "(af|con|de|ef|in|re)?fluo",
    "(dis)?placeo",
    "(as|de|dis|re)silio",
    "(as|dis|prae|re)sideo",
    "(ad|e|pro|re)volo",
    "(pro|re)cumbo",
    "(e|ir|pro)rumpo",
    "(e|im|re)?migro",
    "(ir|ob|pro|sur)?repo",
    "(in)?haereo",
    "(con|dis)sentio",
    "(de|in)?servio",
    "(pro|re)?pugno",
    "(con|dif)?fido",
    "cado|cresco|decresco|dormio|erro|(re)?quiesco|nubo|vivo|ambulo|faveo|ardeo|invideo|noceo",
    "(ap)?pareo|sedeo|abundo|redundo|labo|vaco|indulgeo|ignosco|oboedio|persuadeo|pergo|regno",
    "bello|rebello|commeo|conspiro|exsulto|flagro|hiemo|hiberno|equito|nato|trepido|triumpho",
    "volito|serpo|supplico|exsulo|vapulo|subsido|sufficio|officio|satisfacio|maledico|evado",
    "proficiscor|irascor|(col|de|di|e|pro)?labor|(con|di|pro|re)gredior|vagor",
  ].join("|")})$`,
);

/** A verb in -eo or -sco with no supine denotes a state and is intransitive, except for these. */
export const TRANSITIVE_WITHOUT_SUPINE =
  /(disco|posco|nosco|compesco|timesco|timeo|^arceo|urgu?eo|sorbeo|cieo)$/;

/** Singularia tantum. */
export const SINGULAR_NOUNS = createWordSet(`
  aurum argentum ferrum plumbum triticum sanguis lac ver plebs proles indoles suboles pueritia
  adulescentia adolescentia iuventus iuventa senectus pietas prudentia sapientia iustitia eloquentia
  clementia paupertas fames salus tellus letum supellex`);

/** Common adjectives that have both regular degrees. */
export const COMPARABLE_ADJECTIVES = createWordSet(`
  celsus clemens elegans exiguus facundus familiaris ferox fidus generosus grandis ignotus improbus
  impotens inanis incertus ingratus iniustus innocens largus liberalis loquax mendax modestus niger
  nitidus parcus pertinax piger placidus praeclarus pravus probus profundus pudicus pugnax rapax
  religiosus sagax sanus serenus simplex sollicitus splendidus studiosus stultus superbus taeter
  tristis turbidus utilis inutilis validus vanus venustus vilis`);
