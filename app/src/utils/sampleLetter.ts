import { addDays, partsOfDay, type Day } from '@notice/core';

// An invented appointment notice. It is made on the spot, as a one-page PDF, so that its date is always still ahead.

type Line = [x: number, y: number, size: number, text: string, bold?: boolean];

const DAYS_AHEAD = 21;

function printed(date: Day) {
  const { year, month, dayOfMonth } = partsOfDay(date);
  return [month, dayOfMonth, year].map((part) => String(part).padStart(2, '0')).join('/');
}

function lines(today: Day): Line[] {
  const day = addDays(today, DAYS_AHEAD);
  const appointment = [0, 6].includes(partsOfDay(day).weekday) ? addDays(day, 2) : day;
  return [
    [54, 750, 12, 'SAMPLE - INVENTED FOR PRACTICE', true],
    [54, 716, 12, 'Department of Homeland Security', true],
    [54, 700, 11, 'U.S. Citizenship and Immigration Services'],
    [380, 716, 12, 'Form I-797C, Notice of Action', true],
    [54, 656, 16, 'ASC Appointment Notice', true],
    [54, 624, 11, `Notice Date: ${printed(addDays(today, -5))}`],
    [54, 606, 11, 'Case Type: I-765 Application for Employment Authorization'],
    [54, 588, 11, 'Applicant: Alex Example'],
    [54, 548, 11, 'To process your application, USCIS must collect your biometrics.'],
    [54, 532, 11, 'Please appear at the Application Support Center below at the date and time specified.'],
    [54, 516, 11, 'If you fail to appear as scheduled, your application will be considered abandoned.'],
    [54, 472, 11, 'APPLICATION SUPPORT CENTER', true],
    [54, 454, 11, '100 Example Street'],
    [54, 438, 11, 'Anytown, TX 75000'],
    [330, 472, 11, 'DATE AND TIME OF APPOINTMENT', true],
    [330, 452, 13, `${printed(appointment)} 10:00 AM`, true],
    [54, 392, 11, 'When you go to the Application Support Center, you must bring:', true],
    [66, 374, 11, '1. This appointment notice.'],
    [66, 358, 11, '2. Photo identification, such as a passport or a driver license.'],
  ];
}

export function sampleLetter(today: Day): Uint8Array {
  const content = lines(today)
    .map(([x, y, size, text, bold]) => `BT /${bold ? 'Bold' : 'Plain'} ${size} Tf ${x} ${y} Td (${text}) Tj ET`)
    .join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /Plain 5 0 R /Bold 6 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
  ];

  let body = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, number) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${number + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + index + trailer);
}
