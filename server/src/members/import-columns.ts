import { searchKey } from '../db/search-key';

/** The usual headings, as `comparable` leaves them, in English and its nearest neighbours. */
const HEADINGS = {
  name: /^((full|member|player|client|customer|contact|display)?names?|member|player|client|customer|nome(completo)?|nombre(completo)?|nom(complet)?|naam)$/,
  first: /^(first(names?)?|givennames?|forenames?|primeironome|prenom|vorname|voornaam)$/,
  last: /^(last(name)?|surname|familyname|sobrenome|apelido|apellidos?|nomdefamille|nachname|cognome|achternaam)$/,
  email: /^((member|contact|primary)?e?mail(address|adresse)?|correo(electronico)?|courriel|adresseemail)$/,
  phone:
    /^((mobile|cell|home|work|primary|contact)?(phone|telephone|tel)|mobile|cell|contact(?=n)|whatsapp|telefon[eo]?|telefoon|celular|cellulare|telemovel|movil|portable|handy|mobil)(number|no|nummer)?$/,
  credit:
    /^((opening|account|current|wallet)?(credits?(balance)?|balance)|wallet|saldo|credito|guthaben|solde)$/,
};

type Field = keyof typeof HEADINGS;

/** For each field, the places of the columns that hold it, from left to right. */
export type Columns = Record<Field, number[]>;

/** "Credit (USD)" and "E-mail_2" become "credit" and "email". Cents are not what a credit column holds. */
function comparable(heading: string): string {
  return searchKey(heading)
    .replace(/[([](?!.*cent).*[)\]]/, '')
    .replace(/[^a-z]/g, '');
}

/** What these cells name, if they are the row of headings: that is, if one of them heads names. */
export function findColumns(cells: string[]): Columns | null {
  const headings = cells.map(comparable);
  const placesOf = (field: Field): number[] =>
    headings.flatMap((heading, place) => (HEADINGS[field].test(heading) ? [place] : []));
  const columns = {
    name: placesOf('name').slice(-1),
    first: placesOf('first').slice(0, 1),
    last: placesOf('last').slice(0, 1),
    // A row's first filled one is taken, as with Mobile beside Home phone.
    email: placesOf('email'),
    phone: placesOf('phone'),
    credit: placesOf('credit'),
  };
  return columns.name.length + columns.first.length + columns.last.length > 0 ? columns : null;
}
