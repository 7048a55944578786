import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readListings } from '../src/services/attorneys/import';

const SAMPLE = readFileSync(new URL('../../samples/directory.csv', import.meta.url), 'utf8');
const read = (file: string | Uint8Array) => readListings(Buffer.from(file)).listings;

describe('reading a directory file', () => {
  test('understands values as people write them', () => {
    expect(read(SAMPLE)).toMatchObject([
      { name: 'Clínica Ejemplo', state: 'MT', languages: ['es', 'ht'], freeOrLowCost: true, asOf: '2027-01-04' },
      { name: 'Sample Law, PLLC', state: 'MT', phone: '(406) 555-0102', freeOrLowCost: false },
      { name: 'Peña Invented Aid' },
    ]);
  });

  test.each([
    ['Windows-1252', iconv.encode(SAMPLE, 'windows-1252')],
    ['UTF-16', iconv.encode(SAMPLE, 'utf16le', { addBOM: true })],
    ['a title, blank rows and CRLF', `\ufeffOur list\n\n${SAMPLE},,,\n`.replaceAll('\n', '\r\n')],
    ['semicolons', SAMPLE.replace(/,(?! )/g, ';')],
    ['JSON', JSON.stringify(read(SAMPLE))],
  ])('gives the same for %s', (_, file) => expect(read(file)).toEqual(read(SAMPLE)));

  test('names the line and value of each problem', () => {
    const file = 'name,state,phone,as of\nA,Texsa,,\nB,TX,555-0101,01/02/2027\n';
    expect(() => read(file)).toThrow(
      /Line 2: state "Texsa".*\nLine 3: phone "555-0101".*\nLine 3: asOf "01\/02\/2027"/,
    );
    expect(() => read('name,state,url\nA,TX,https://uscis.gov.example.com/')).toThrow('Line 2: profileUrl');
    expect(() => read('name,state,phone\nA,TX,4065550101\nA,TX,4065550102')).toThrow('other details at line 2');
  });

  test('keeps a quoted name whole, whatever the delimiter', () => {
    const names = fc.stringMatching(/^Z[a-zé,;|"']{0,20}$/);
    fc.assert(
      fc.property(names, fc.constantFrom(',', ';', '\t', '|'), (name, cut) => {
        expect(read(`name${cut}state\n"${name.replaceAll('"', '""')}"${cut}TX`)).toEqual([{ name, state: 'TX' }]);
      }),
      { seed: 1 },
    );
  });
});
