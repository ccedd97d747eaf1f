/** English, German and French words, in lower case and without accents. */
import {foldAccents} from '../../../text/foldAccents';

/** These only hand an answer over to a variable: "Note this number as A". */
const FILLER_WORDS = `
  the this that it is be will as and you your for of to with gives give get
  call let note write down record us value number answer result solution
  question clue stage step waypoint we now then equals here
  der die das dies diese dieser diesen den sie es ist sei als und du dir dein
  deine fur von ergibt nenne nennen wir notiere notiert merke euch wert zahl
  anzahl antwort ergebnis losung frage aufgabe station dann
  le la ce cet cette ceci cela est sera et vous votre pour de donne donnera
  notez appelez vaut soit valeur nombre reponse resultat etape on nous appellera`;

/** These say how to turn something into a number, but not what. */
const MEASURE_WORDS = `
  how many much count number digit digits digital root sum total letter letters
  year first second third fourth last word length checksum
  wie viele wieviele wieviel zahle zahlt anzahl zahl ziffer ziffern quersumme
  einstellige iterierte bww qs wortwert summe buchstaben jahr jahreszahl erste zweite dritte vierte letzte
  combien comptez nombre chiffre chiffres somme racine numerique lettre lettres
  annee premier deuxieme troisieme dernier mot`;

const FUNCTION_WORDS = `
  its their them they there are does do has have what which in on take add up
  see can name together plus minus times
  ihre seine deren dessen davon daraus sind hat gibt bilde lautet siehst
  erhaltst erhaltet name namen namens wort wortes
  son sa ses leur leurs les des du en il ils elle elles sont quel quelle
  faites voyez nom egal numero moins obtenez obtenir additionnez`;

const FILLERS = createWordSet(FILLER_WORDS);
const MEASURES = createWordSet(MEASURE_WORDS);
const GENERIC_WORDS = createWordSet(
  FILLER_WORDS + MEASURE_WORDS + FUNCTION_WORDS,
);

export function hasWords(text: string): boolean {
  return /[a-z]{2}/i.test(text);
}

/** True for "Call this number A" and for text without words. */
export function hasOnlyFillers(text: string): boolean {
  return listWords(text).every(word => FILLERS.has(word));
}

/** False for "Its last digit is A", which needs the sentence before it. */
export function hasSubject(text: string): boolean {
  return listWords(text).some(word => !GENERIC_WORDS.has(word));
}

export function asksForNumber(text: string): boolean {
  return text.includes('?') || listWords(text).some(word => MEASURES.has(word));
}

function createWordSet(words: string): Set<string> {
  return new Set(listWords(words));
}

function listWords(text: string): string[] {
  return (
    foldAccents(text)
      .toLowerCase()
      .match(/[a-z]{2,}/g) ?? []
  );
}
