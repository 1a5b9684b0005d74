import { nameKey } from '@food/core';
import { LINK } from './links';

/** Takeout writes its headers in the diner's language, and people write their own. */
const HEADINGS = {
  name: `title, name, place, place name, venue, venue name, restaurant, restaurant name, business name,
    titel, titre, título, titolo, títol, tytuł, titlu, otsikko, tittel, název, názov, naslov, cím, başlık,
    judul, tajuk, tiêu đề, pamagat, τίτλος, название, заголовок, назва, заглавие, כותרת, العنوان, عنوان,
    शीर्षक, ชื่อ, タイトル, 名前, 店名, 标题, 標題, 名称, 名稱, 제목, 이름, nom, nome, nombre, naam, nazwa,
    namn, navn, nimi, név, tên, restaurante, ristorante, lugar, lieu`,
  note: `note, notes, comment, comments, description, tip, why, tags, notiz, notizen, kommentar, nota,
    notas, comentario, commentaire, remarque, commento, notitie, opmerking, notatka, komentarz,
    anteckning, notat, muistiinpano, poznámka, megjegyzés, not, yorum, catatan, ghi chú, σημείωση,
    заметка, примечание, комментарий, примітка, הערה, ملاحظة, หมายเหตุ, メモ, コメント, 备注, 備註,
    附註, 記事, 메모, 댓글`,
  address: `address, street, full address, adresse, adres, adress, dirección, endereço, morada,
    indirizzo, osoite, адрес, 住所, 地址, 주소, địa chỉ`,
  city: 'city, town, stadt, ort, ville, ciudad, cidade, città, stad, miasto, kaupunki, город, 城市',
  lat: 'latitude, lat, breitengrad, latitud, latitudine, широта, 緯度, 纬度',
  lon: 'longitude, lon, lng, long, längengrad, longitud, longitudine, долгота, 経度, 经度',
  link: 'url, link, google maps url, maps, enlace, lien, ссылка, url-адрес, 网址, 網址, webadresse',
};
export type Column = keyof typeof HEADINGS;

const COLUMNS = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings.split(',').map((heading) => [nameKey(heading), column as Column]),
  ),
);
const LONGEST_HEADING = 40;

export function columnOf(heading: string): Column | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  return COLUMNS.get(nameKey(heading)) ?? (/\burl\b/i.test(heading) ? 'link' : undefined);
}

/** Takeout's lists start with a title, a note and a link, whatever it calls them. */
export function columnsOf(header: string[]): (Column | undefined)[] {
  const columns = header.map(columnOf);
  const unnamedTakeout = columns[2] === 'link' && !columns.includes('name');
  return unnamedTakeout ? ['name', 'note', ...columns.slice(2)] : columns;
}

export function isHeader(cells: string[]): boolean {
  return !cells.some((cell) => LINK.test(cell)) && columnsOf(cells).includes('name');
}

/** A header by its other columns, in which none is known to hold the names. */
export function lacksNames(cells: string[]): boolean {
  const known = cells.filter((cell) => !LINK.test(cell) && columnOf(cell));
  return known.length >= 2 && !isHeader(cells);
}
