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
`;

const PLURAL_NAMES = `
Romani, -orum, m. pl. · Graeci, -orum, m. pl. · Galli, -orum, m. pl. · Germani, -orum, m. pl.
Helvetii, -orum, m. pl. · Belgae, -arum, m. pl. · Persae, -arum, m. pl. · Poeni, -orum, m. pl.
Troiani, -orum, m. pl. · Sabini, -orum, m. pl. · Etrusci, -orum, m. pl. · Samnites, -ium, m. pl.
Lacedaemonii, -orum, m. pl. · Athenienses, -ium, m. pl. · Carthaginienses, -ium, m. pl.
Macedones, -um, m. pl. · Quirites, -ium, m. pl. · Alpes, -ium, f. pl.
`;

const ADJECTIVES = `
Romanus, -a, -um · Graecus, -a, -um · Latinus, -a, -um · Troianus, -a, -um · Punicus, -a, -um
Gallicus, -a, -um · Atheniensis, -e · Carthaginiensis, -e
`;

function parseNames(lines: string, traits: string[]): Entry[] {
  const entries = parseEntries("noun", 1, lines);
  for (const { lexeme } of entries) lexeme.inflection?.traits.push(...traits);
  return entries;
}

export const PROPER_NAMES = [
  ...parseNames(PEOPLE_AND_REGIONS, ["singular"]),
  ...parseNames(TOWNS, ["singular", "locative"]),
  ...parseNames(PLURAL_TOWNS, ["locative"]),
  ...parseNames(PLURAL_NAMES, []),
  ...parseEntries("adj", 1, ADJECTIVES),
];
