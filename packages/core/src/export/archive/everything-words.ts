import type { Translated } from '../../language';

export const EVERYTHING_WORDS: Translated<{ title: string; guide: string[] }> = {
  en: {
    title: 'All my data',
    guide: [
      'This is everything that Mileage Bookkeeping keeps for you. For files that a spreadsheet or an accountant can read, use Exports in the app.',
      'account.json holds your address, subscription and linked banks. The folder “records” has a JSON file for each kind of record, for all your businesses. Each picture or PDF is named after the id of its record.',
      'Amounts are in cents, with money in positive. Distances are in meters. Times are milliseconds since 1970, in UTC. A route is an encoded polyline. A record with a “deletedAt” time was deleted, and counts in no total.',
    ],
  },
  fr: {
    title: 'Toutes mes données',
    guide: [
      'Voici tout ce que Mileage Bookkeeping conserve pour vous. Pour des fichiers lisibles par un tableur ou un comptable, utilisez les exportations de l’app.',
      'account.json contient votre adresse, votre abonnement et vos banques liées. Le dossier « records » contient un fichier JSON par type d’enregistrement, pour toutes vos entreprises. Chaque image ou PDF porte l’identifiant de son enregistrement.',
      'Les montants sont en cents, les entrées d’argent étant positives. Les distances sont en mètres. Les heures sont en millisecondes depuis 1970, en UTC. Un itinéraire est une polyligne encodée. Un enregistrement dont « deletedAt » est rempli a été supprimé et ne compte dans aucun total.',
    ],
  },
  es: {
    title: 'Todos mis datos',
    guide: [
      'Esto es todo lo que Mileage Bookkeeping guarda para ti. Para obtener archivos que pueda leer una hoja de cálculo o un contador, usa las exportaciones de la app.',
      'account.json contiene tu correo, tu suscripción y tus bancos vinculados. La carpeta «records» tiene un archivo JSON por cada tipo de registro, de todos tus negocios. Cada imagen o PDF lleva el identificador de su registro.',
      'Los montos están en centavos y el dinero que entra es positivo. Las distancias están en metros. Las horas son milisegundos desde 1970, en UTC. Una ruta es una polilínea codificada. Un registro con una hora en «deletedAt» fue eliminado y no cuenta en ningún total.',
    ],
  },
};
