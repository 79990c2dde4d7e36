// The names that school passages use most. Any other is inflected from the model's paradigm.
import { parseEntries, type Entry } from "./entry";

const PEOPLE_AND_REGIONS = `
Aulus, -i, m. · Appius, -i, m. · Gaius, -i, m. · Gnaeus, -i, m. · Decimus, -i, m. · Lucius, -i, m.
Marcus, -i, m. · Publius, -i, m. · Quintus, -i, m. · Servius, -i, m. · Sextus, -i, m.
Spurius, -i, m. · Titus, -i, m. · Tiberius, -i, m.
Caesar, Caesaris, m. · Cicero, Ciceronis, m. · Cato, Catonis, m. · Scipio, Scipionis, m.
Nero, Neronis, m. · Catilina, -ae, m. · Sulla, -ae, m. · Iugurtha, -ae, m. · Seneca, -ae, m.
Romulus, -i, m. · Remus, -i, m. · Brutus, -i, m. · Marius, -i, m. · Antonius, -i, m.
Hannibal, Hannibalis, m. · Hasdrubal, Hasdrubalis, m. · Alexander, Alexandri, m. · Pyrrhus, -i, m.
Socrates, Socratis, m. · Plato, Platonis, m. · Solon, Solonis, m. · Themistocles, Themistoclis, m.
Xerxes, Xerxis, m. · Darius, -i, m. · Aeneas, -ae, m. · Ulixes, Ulixis, m. · Achilles, Achillis, m.
Iuppiter, Iovis, m. · Iuno, Iunonis, f. · Minerva, -ae, f. · Venus, Veneris, f. · Mars, Martis, m.
Apollo, Apollinis, m. · Diana, -ae, f. · Neptunus, -i, m. · Mercurius, -i, m. · Ceres, Cereris, f.
Hercules, Herculis, m.
Italia, -ae, f. · Gallia, -ae, f. · Graecia, -ae, f. · Hispania, -ae, f. · Germania, -ae, f.
Sicilia, -ae, f. · Africa, -ae, f. · Asia, -ae, f. · Britannia, -ae, f. · Macedonia, -ae, f.
Etruria, -ae, f. · Aegyptus, -i, f. · Latium, -i, n. · Rhenus, -i, m. · Rhodanus, -i, m.
Tiberis, Tiberis, m. | acc sg=Tiberim; abl sg=Tiberi
`;

const TOWNS = `
Roma, -ae, f. · Troia, -ae, f. · Sparta, -ae, f. · Capua, -ae, f. · Corinthus, -i, f.
Carthago, Carthaginis, f. · Tarentum, -i, n. · Brundisium, -i, n. · Saguntum, -i, n.
`;

const PLURAL_TOWNS = `
Athenae, -arum, f. pl. · Syracusae, -arum, f. pl. · Thebae, -arum, f. pl. · Cannae, -arum, f. pl.
Delphi, -orum, m. pl. · Veii, -orum, m. pl.
Cumae, -arum, f. pl. · Fidenae, -arum, f. pl. · Mycenae, -arum, f. pl. · Plataeae, -arum, f. pl.
Thermopylae, -arum, f. pl. · Leuctra, -orum, n. pl. · Argi, -orum, m. pl. · Gabii, -orum, m. pl.
`;

const PLURAL_NAMES = `
Romani, -orum, m. pl. · Graeci, -orum, m. pl. · Galli, -orum, m. pl. · Germani, -orum, m. pl.
Helvetii, -orum, m. pl. · Belgae, -arum, m. pl. · Persae, -arum, m. pl. · Poeni, -orum, m. pl.
Troiani, -orum, m. pl. · Sabini, -orum, m. pl. · Etrusci, -orum, m. pl. · Samnites, -ium, m. pl.
Lacedaemonii, -orum, m. pl. · Athenienses, -ium, m. pl. · Carthaginienses, -ium, m. pl.
Macedones, -um, m. pl. · Quirites, -ium, m. pl. · Alpes, -ium, f. pl.
Albani, -orum, m. pl. · Latini, -orum, m. pl. · Volsci, -orum, m. pl. · Tarentini, -orum, m. pl.
Numidae, -arum, m. pl. · Thebani, -orum, m. pl. · Spartani, -orum, m. pl. · Achivi, -orum, m. pl.
Medi, -orum, m. pl. · Scythae, -arum, m. pl. · Argonautae, -arum, m. pl. · Sequani, -orum, m. pl.
Suebi, -orum, m. pl. · Treveri, -orum, m. pl. · Allobroges, -um, m. pl. · Carnutes, -um, m. pl.
Eburones, -um, m. pl. · Senones, -um, m. pl. · Phoenices, -um, m. pl.
`;

const LESS_COMMON_NAMES = `
Numa, -ae, m. · Porsenna, -ae, m. · Scaevola, -ae, m. · Cinna, -ae, m. · Masinissa, -ae, m.
Numitor, Numitoris, m. · Amulius, -i, m. · Camillus, -i, m. · Cincinnatus, -i, m.
Coriolanus, -i, m. · Fabricius, -i, m. · Gracchus, -i, m. · Horatius, -i, m. · Labienus, -i, m.
Lepidus, -i, m. · Marcellus, -i, m. · Metellus, -i, m. · Paulus, -i, m. · Varro, Varronis, m.
Verres, Verris, m. · Hamilcar, Hamilcaris, m. · Mithridates, Mithridatis, m. · Antiochus, -i, m.
Miltiades, Miltiadis, m. · Aristides, Aristidis, m. · Alcibiades, Alcibiadis, m.
Pericles, Periclis, m. · Aristoteles, Aristotelis, m. · Demosthenes, Demosthenis, m.
Diogenes, Diogenis, m. · Pausanias, -ae, m. · Epaminondas, -ae, m. · Pelopidas, -ae, m.
Leonidas, -ae, m. · Pythagoras, -ae, m. · Cimon, Cimonis, m. · Conon, Cononis, m.
Lysander, Lysandri, m. · Agesilaus, -i, m. · Lycurgus, -i, m. · Dionysius, -i, m. · Homerus, -i, m.
Croesus, -i, m. · Cyrus, -i, m. · Octavianus, -i, m. · Porus, -i, m. · Parmenion, Parmenionis, m.
Agamemnon, Agamemnonis, m. · Menelaus, -i, m. · Priamus, -i, m. · Hector, Hectoris, m.
Aiax, Aiacis, m. · Anchises, -ae, m. · Ascanius, -i, m. · Iason, Iasonis, m. · Theseus, -i, m.
Perseus, -i, m. · Orpheus, -i, m. · Prometheus, -i, m. · Daedalus, -i, m. · Icarus, -i, m.
Minos, Minois, m. · Midas, -ae, m. · Pluto, Plutonis, m. · Saturnus, -i, m. · Phoebus, -i, m.
Lucretia, -ae, f. · Cornelia, -ae, f. · Cleopatra, -ae, f. · Olympias, Olympiadis, f.
Helena, -ae, f. · Medea, -ae, f. · Ariadna, -ae, f. · Penelope, -es, f. · Circe, -es, f.
Dido, Didonis, f. · Latona, -ae, f. · Proserpina, -ae, f. · Vesta, -ae, f. · Pallas, Palladis, f.
Thetis, Thetidis, f. · Sardinia, -ae, f. · Apulia, -ae, f. · Thessalia, -ae, f. · Boeotia, -ae, f.
Numidia, -ae, f. · Epirus, -i, f. · Peloponnesus, -i, f. · Aetna, -ae, f. · Olympus, -i, m.
Dareus, -i, m. | pattern=noun2; stem=Dare; m; name
Paris, Paridis, m. | acc sg=Paridem (Parim) (Parin) (Parida)
Arar, Araris, m. | acc sg=Ararim; abl sg=Arari Arare
Hellespontus, -i, m. · Padus, -i, m. · Nilus, -i, m. · Euphrates, Euphratis, m.
`;

const LESS_COMMON_TOWNS = `
Alba, -ae, f. · Ardea, -ae, f. · Ostia, -ae, f. · Numantia, -ae, f. · Zama, -ae, f. · Utica, -ae, f.
Massilia, -ae, f. · Alesia, -ae, f. · Mantinea, -ae, f. · Olympia, -ae, f. · Ilium, -i, n.
Actium, -i, n. · Lacedaemon, Lacedaemonis, f. · Babylon, Babylonis, f. · Salamis, Salaminis, f.
Ephesus, -i, f. · Miletus, -i, f. · Rhodus, -i, f. · Delus, -i, f. · Cyprus, -i, f.
Neapolis, Neapolis, f. | acc sg=Neapolim; abl sg=Neapoli
Marathon, Marathonis, m. e f.
`;

const ADJECTIVES = `
Romanus, -a, -um · Graecus, -a, -um · Latinus, -a, -um · Troianus, -a, -um · Punicus, -a, -um
Gallicus, -a, -um · Atheniensis, -e · Carthaginiensis, -e · Albanus, -a, -um · Thebanus, -a, -um
Spartanus, -a, -um · Tarentinus, -a, -um · Lacedaemonius, -a, -um · Etruscus, -a, -um
`;

function parseNames(lines: string, traits: string[], rank = 1): Entry[] {
  const entries = parseEntries("noun", rank, lines);
  for (const { lexeme } of entries) lexeme.inflection?.traits.push(...traits);
  return entries;
}

export const PROPER_NAMES = [
  ...parseNames(PEOPLE_AND_REGIONS, ["singular"]),
  ...parseNames(TOWNS, ["singular", "locative"]),
  ...parseNames(PLURAL_TOWNS, ["locative"]),
  ...parseNames(PLURAL_NAMES, []),
  ...parseNames(LESS_COMMON_NAMES, ["singular"], 3),
  ...parseNames(LESS_COMMON_TOWNS, ["singular", "locative"], 3),
  ...parseEntries("adj", 1, ADJECTIVES),
];
