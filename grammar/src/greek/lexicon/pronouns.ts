import type { LexiconSection } from "./lexicon-line";

export const PRONOUNS: LexiconSection[] = [
  { pos: "art", text: "ὁ, ἡ, τό | pattern: article" },
  {
    pos: "pron",
    text: `
ἐγώ, ἐμοῦ | pattern: ego | enclitic
σύ, σοῦ | pattern: su | enclitic
ἔγωγε, ἐμοῦγε | pattern: irregular | =1 sg: ἔγωγε ἐμοῦγε ἔμοιγε ἐμέγε/[ἔμεγε] | also: ἐγώ
σύγε, σοῦγε | pattern: irregular | =2 sg: σύγε σοῦγε σοίγε σέγε | also: σύ
αὐτός, -ή, -ό | pattern: pronominal | stem: αὐτ | +nom/acc n sg: [αὐτ-όν]
οὗτος, αὕτη, τοῦτο | pattern: houtos
οὑτοσί, αὑτηί, τουτί | pattern: irregular | also: οὗτος | =m sg: οὑτοσί(ν) τουτουί τουτῳί τουτονί | =f sg: αὑτηί ταυτησί ταυτῃί ταυτηνί | =n sg: τουτί τουτουί τουτῳί τουτί | =m pl: οὑτοιί τουτωνί τουτοισί τουτουσί | =f pl: αὑταιί τουτωνί ταυταισί ταυτασί | =n pl: ταυτί τουτωνί τουτοισί ταυτί
ὅδε, ἥδε, τόδε | pattern: hode
ὁδί, ἡδί, τοδί | pattern: irregular | also: ὅδε | =m sg: ὁδί τουδί τῳδί τονδί | =f sg: ἡδί τησδί τῃδί τηνδί | =n sg: τοδί τουδί τῳδί τοδί | =n pl: ταδί τωνδί τοισδί ταδί
ἐκεῖνος, -η, -ο | pattern: pronominal | stem: ἐκείν/[κείν]
ἄλλος, -η, -ο | pattern: pronominal | stem: ἄλλ
ὅς, ἥ, ὅ | pattern: relative
ὅσπερ, ἥπερ, ὅπερ | pattern: relative | suffix: περ
ὅστε, ἥτε, ὅτε | pattern: irregular | =nom m sg: ὅστε | =nom f sg: ἥτε | =dat m/n sg: ᾧτε
δεῖνα, δεῖνος | pattern: irregular | =sg: δεῖνα δεῖν-ος δεῖν-ι δεῖν-α | =pl: δεῖν-ες δείν-ων — δεῖν-ας
τίς, τί | pattern: interrogative
τις, τι | pattern: indefinite | enclitic
ἐμαυτοῦ, -ῆς | pattern: reflexive_first | stem: ἐμαυτ
σεαυτοῦ, -ῆς | pattern: reflexive_second | stem: σεαυτ/σαυτ | also: σαυτοῦ
ἑαυτοῦ, -ῆς, -οῦ | pattern: reflexive_third | stem: ἑαυτ/αὑτ | also: αὑτοῦ
σφεῖς, σφῶν | pattern: irregular | also: οὗ ἕ | =3 sg: — [οὗ] οἷ/[οἱ] ἕ/[ἑ] | =3 pl: σφεῖς σφῶν σφίσι(ν) σφᾶς
ἀλλήλων, -οις, -ους | pattern: irregular | =m pl: — ἀλλήλ-ων ἀλλήλ-οις ἀλλήλ-ους | =f pl: — ἀλλήλ-ων ἀλλήλ-αις ἀλλήλ-ας | =n pl: — ἀλλήλ-ων ἀλλήλ-οις ἄλληλ-α | =gen/dat du: ἀλλήλ-οιν | =acc du: ἀλλήλ-ω
οὐδείς, οὐδεμία, οὐδέν | pattern: negative | stem: οὐδ/[οὐθ]
μηδείς, μηδεμία, μηδέν | pattern: negative | stem: μηδ/[μηθ]
τοιοῦτος, τοιαύτη, τοιοῦτο | pattern: correlative | stem: τοι
τοσοῦτος, τοσαύτη, τοσοῦτο | pattern: correlative | stem: τοσ
τηλικοῦτος, τηλικαύτη, τηλικοῦτο | pattern: correlative | stem: τηλικ
τοιόσδε, τοιάδε, τοιόνδε | pattern: class1_alpha | stem: τοι | suffix: δε
τοσόσδε, τοσήδε, τοσόνδε | pattern: class1_eta | stem: τοσ | suffix: δε
τηλικόσδε, τηλικήδε, τηλικόνδε | pattern: class1_eta | stem: τηλικ | suffix: δε
ὅσοσπερ, ὅσηπερ, ὅσονπερ | pattern: class1_eta | stem: ὅσ | suffix: περ
οἷόσπερ, οἵαπερ, οἷόνπερ | pattern: class1_alpha | stem: οἵ | suffix: περ
ὁστισοῦν, ἡτισοῦν, ὁτιοῦν | pattern: irregular | =m sg: ὁστισοῦν ὁτουοῦν/οὑτινοσοῦν ὁτῳοῦν/ᾡτινιοῦν ὁντινοῦν/ὁντιναοῦν | =f sg: ἡτισοῦν ἡστινοσοῦν ᾑτινιοῦν ἡντινοῦν/ἡντιναοῦν | =n sg: ὁτιοῦν ὁτουοῦν ὁτῳοῦν ὁτιοῦν
ἐμός, -ή, -όν; σός, σή, σόν; ἡμέτερος, -α, -ον; ὑμέτερος, -α, -ον; σφέτερος, -α, -ον
ἕκαστος, -η, -ον; ἑκάτερος, -α, -ον; ἕτερος, -α, -ον; ἀμφότερος, -α, -ον; οὐδέτερος, -α, -ον
μηδέτερος, -α, -ον; πότερος, -α, -ον; ὁπότερος, -α, -ον; οἷος, -α, -ον; ποῖος, -α, -ον
ὁποῖος, -α, -ον; τοῖος, -α, -ον; ὅσος, -η, -ον; πόσος, -η, -ον; ὁπόσος, -η, -ον; τόσος, -η, -ον
ἡλίκος, -η, -ον; πηλίκος, -η, -ον; ποδαπός, -ή, -όν
ἔνιοι, -αι, -α | pattern: class1_alpha | stem: ἔνι | plural`,
  },
  {
    pos: "num",
    text: `
εἷς, μία, ἕν | pattern: irregular | =m sg: εἷς ἑν-ός ἑν-ί ἕν-α | =f sg: μί-α μι-ᾶς μι-ᾷ μί-αν | =n sg: ἕν ἑν-ός ἑν-ί ἕν
δύο, δυοῖν | pattern: irregular | =nom/acc: δύο/[δύω] | =gen: δυοῖν/[δύο]/[δυεῖν] | =dat: δυοῖν/[δύο]/[δυσί(ν)]
ἄμφω, ἀμφοῖν | pattern: irregular | =nom/acc: ἄμφω | =gen/dat: ἀμφοῖν
τρεῖς, τρία | pattern: irregular | =m/f pl: τρ-εῖς τρι-ῶν τρι-σί(ν) τρ-εῖς | =n pl: τρί-α τρι-ῶν τρι-σί(ν) τρί-α
τέσσαρες, -α | pattern: irregular | =m/f pl: τέσσαρ-ες τεσσάρ-ων τέσσαρ-σι(ν) τέσσαρ-ας | =n pl: τέσσαρ-α τεσσάρ-ων τέσσαρ-σι(ν) τέσσαρ-α
πρῶτος, -η, -ον; δεύτερος, -α, -ον; τρίτος, -η, -ον; τέταρτος, -η, -ον; πέμπτος, -η, -ον
ἕκτος, -η, -ον; ἕβδομος, -η, -ον; ὄγδοος, -η, -ον; ἔνατος, -η, -ον; δέκατος, -η, -ον
ἑνδέκατος, -η, -ον; δωδέκατος, -η, -ον; εἰκοστός, -ή, -όν; τριακοστός, -ή, -όν; ἑκατοστός, -ή, -όν`,
  },
  {
    pos: "num",
    traits: ["plural"],
    text: `
διακόσιοι, -αι, -α | pattern: class1_alpha | stem: διακόσι
τριακόσιοι, -αι, -α | pattern: class1_alpha | stem: τριακόσι
τετρακόσιοι, -αι, -α | pattern: class1_alpha | stem: τετρακόσι
πεντακόσιοι, -αι, -α | pattern: class1_alpha | stem: πεντακόσι
ἑξακόσιοι, -αι, -α | pattern: class1_alpha | stem: ἑξακόσι
ἑπτακόσιοι, -αι, -α | pattern: class1_alpha | stem: ἑπτακόσι
ὀκτακόσιοι, -αι, -α | pattern: class1_alpha | stem: ὀκτακόσι
ἐνακόσιοι, -αι, -α | pattern: class1_alpha | stem: ἐνακόσι
χίλιοι, -αι, -α | pattern: class1_alpha | stem: χίλι
δισχίλιοι, -αι, -α | pattern: class1_alpha | stem: δισχίλι
τρισχίλιοι, -αι, -α | pattern: class1_alpha | stem: τρισχίλι
τετρακισχίλιοι, -αι, -α | pattern: class1_alpha | stem: τετρακισχίλι
πεντακισχίλιοι, -αι, -α | pattern: class1_alpha | stem: πεντακισχίλι
ἑξακισχίλιοι, -αι, -α | pattern: class1_alpha | stem: ἑξακισχίλι
ἑπτακισχίλιοι, -αι, -α | pattern: class1_alpha | stem: ἑπτακισχίλι
ὀκτακισχίλιοι, -αι, -α | pattern: class1_alpha | stem: ὀκτακισχίλι
μύριοι, -αι, -α | pattern: class1_alpha | stem: μύρι
δισμύριοι, -αι, -α | pattern: class1_alpha | stem: δισμύρι
τρισμύριοι, -αι, -α | pattern: class1_alpha | stem: τρισμύρι`,
  },
  {
    pos: "num",
    traits: ["uninflected"],
    text: `
πέντε; ἕξ; ἑπτά; ὀκτώ; ἐννέα; δέκα; ἕνδεκα; δώδεκα; τρεισκαίδεκα, τρισκαίδεκα; τεσσαρεσκαίδεκα
πεντεκαίδεκα; ἑκκαίδεκα; ἑπτακαίδεκα; ὀκτωκαίδεκα; ἐννεακαίδεκα; εἴκοσι, εἴκοσιν; τριάκοντα
τεσσαράκοντα; πεντήκοντα; ἑξήκοντα; ἑβδομήκοντα; ὀγδοήκοντα; ἐνενήκοντα; ἑκατόν`,
  },
];
