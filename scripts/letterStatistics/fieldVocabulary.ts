import type {Language} from '../../domain/language';

/** Words that are far more common in geocaching puzzles than in film subtitles. */
export const FIELD_VOCABULARY: Record<Language, string> = {
  en: `zero one two three four five six seven eight nine ten twenty thirty forty fifty hundred
    north south east west degrees minutes point metres feet steps bearing coordinates cache
    geocache geocaching final stage hint container logbook box magnetic micro hidden under behind
    between left right base tree root stump trunk oak stone rock moss ivy fence post sign bench
    bridge wall path trail fountain church tower hole`,
  de: `null eins zwei drei vier fünf sechs sieben acht neun zehn zwanzig dreißig vierzig fünfzig
    hundert nord süd ost west grad minuten punkt komma meter schritte peilung koordinaten cache
    geocache final station hinweis dose logbuch petling magnetisch versteck unter hinter zwischen
    links rechts fuß baum wurzel stumpf stamm eiche stein fels moos efeu zaun pfosten schild bank
    brücke mauer weg pfad brunnen kirche turm loch`,
  fr: `zéro un deux trois quatre cinq six sept huit neuf dix vingt trente quarante cinquante cent
    nord sud est ouest degrés minutes point virgule mètres pas azimut coordonnées cache géocache
    finale étape indice boîte carnet aimantée magnétique sous derrière entre gauche droite pied
    arbre racine souche tronc chêne pierre rocher mousse lierre clôture poteau panneau banc pont
    mur chemin sentier fontaine église tour trou`,
};
