/** The Italian names by which textbooks credit a passage. Longer names precede their prefixes. */
const AUTHORS = `
  Agostino, Ammiano Marcellino, Andocide, Antifonte, Apollodoro, Apollonio Rodio, Appiano, Apuleio,
  Aristofane, Aristotele, Arriano, Ateneo, Aulo Gellio, Aurelio Vittore, Callimaco, Cassio Dione,
  Catone, Catullo, Celso, Cesare, Cicerone, Columella, Cornelio Nepote, Curzio Rufo, Demostene,
  Diodoro Siculo, Diogene Laerzio, Dione Crisostomo, Dionigi di Alicarnasso, Eliano, Epicuro,
  Epitteto, Erodiano, Erodoto, Eschilo, Eschine, Esiodo, Esopo, Euripide, Eutropio, Fedro,
  Flavio Giuseppe, Floro, Frontino, Galeno, Gellio, Giovenale, Girolamo, Giustino, Gorgia, Igino,
  Ippocrate, Iseo, Isocrate, Lattanzio, Licurgo, Lisia, Livio, Longo Sofista, Lucano, Luciano,
  Lucrezio, Macrobio, Marco Aurelio, Marziale, Menandro, Nepote, Omero, Orazio, Orosio, Ovidio,
  Pausania, Petronio, Pindaro, Platone, Plauto, Plinio il Giovane, Plinio il Vecchio, Plinio,
  Plutarco, Polibio, Polieno, Properzio, Quintiliano, Saffo, Sallustio, Seneca, Senofonte, Sofocle,
  Strabone, Svetonio, Tacito, Teocrito, Teofrasto, Terenzio, Tertulliano, Tibullo, Tito Livio,
  Tucidide, Valerio Massimo, Varrone, Vegezio, Velleio Patercolo, Virgilio, Vitruvio`
  .trim()
  .split(/,\s+/);

const MAX_CREDIT_LENGTH = 80;
const CREDIT_PREFIX = /^[([—–-]?\s*((adattato |tratto |rid\. )?da )?/;

/** The author that `line` credits, as in "Cesare", "(da Livio)" or "Seneca, Epistole 1, 2". */
export function findCreditedAuthor(line: string): string | undefined {
  if (line.length > MAX_CREDIT_LENGTH) return undefined;
  const credit = line.toLowerCase().replace(CREDIT_PREFIX, "");
  const author = AUTHORS.find((name) => credit.startsWith(name.toLowerCase()));
  if (author === undefined) return undefined;

  // Many of the names are also Latin ablatives, which can start the last line of a passage.
  const rest = line.slice(line.length - credit.length + author.length);
  const hasPrefix = credit.length < line.length;
  const isCredit = hasPrefix
    ? /^($|[\s,.)\]])/.test(rest)
    : /^($|, [A-Z].*(\d\.?|[^.])$)/.test(rest);
  return isCredit ? author : undefined;
}
