import { range } from 'es-toolkit';

import { shareIntoApp } from './device/incomingFiles';

const LETTER = [
  'Notice to all residents',
  '',
  'The water supply will be off on Monday',
  'between nine and eleven in the morning.',
  'Please fill a kettle the evening before.',
  '',
  'Thank you for your patience.',
];

async function photo(name: string, draw: (pen: OffscreenCanvasRenderingContext2D) => void): Promise<File> {
  const canvas = new OffscreenCanvas(1500, 2000);
  draw(canvas.getContext('2d')!);
  return new File([await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 })], name);
}

function fill(pen: OffscreenCanvasRenderingContext2D, color: string, path: string): void {
  pen.fillStyle = color;
  pen.fill(new Path2D(path));
}

function pageOnDesk(number: number): Promise<File> {
  return photo(`page-${number}.jpg`, (pen) => {
    fill(pen, '#6b4f3a', 'M0 0h1500v2000H0z');
    pen.translate(750, 1000);
    pen.rotate((number - 2.2) / 18);
    fill(pen, '#f6f3ec', 'M-560-792h1120v1584H-560z');
    Object.assign(pen, { fillStyle: '#1c1c1c', font: '48px Inter_400Regular' });
    [...LETTER, '', `Page ${number}`].forEach((line, row) => pen.fillText(line, -470, -620 + row * 80));
  });
}

function mug(): Promise<File> {
  return photo('mug.jpg', (pen) => {
    fill(pen, '#cfd8dc', 'M0 0h1500v2000H0z');
    fill(pen, '#b9a48c', 'M0 1250h1500v750H0z');
    Object.assign(pen, { strokeStyle: '#b71c1c', lineWidth: 70 });
    pen.stroke(new Path2D('M980 820c300 0 300 400 0 400'));
    fill(pen, '#d32f2f', 'M350 680h650v640q0 130-130 130H480q-130 0-130-130z');
    fill(pen, '#7f1414', 'M350 680a325 70 0 1 0 650 0a325 70 0 1 0-650 0');
  });
}

async function typedPdf(name: string, pageCount: number): Promise<File> {
  const { PDFDocument } = await import('pdf-lib/dist/pdf-lib.esm.min.js');
  const pdf = await PDFDocument.create();
  for (const page of range(1, pageCount + 1)) {
    pdf
      .addPage()
      .drawText([...LETTER, '', `${name}, page ${page}`].join('\n'), { x: 72, y: 740, size: 18, lineHeight: 28 });
  }
  return new File([(await pdf.save()) as BlobPart], `${name}.pdf`);
}

const SAMPLES: Record<string, () => Promise<File>[]> = {
  'Three photos of pages': () => [1, 2, 3].map(pageOnDesk),
  'A product photo': () => [mug()],
  'A five-page PDF': () => [typedPdf('notice', 5)],
  'Two PDFs': () => [typedPdf('first', 2), typedPdf('second', 3)],
};

/** Fills the panel beside the phone-sized app. */
export function offerSamples(panel: HTMLElement): void {
  for (const [textContent, make] of Object.entries(SAMPLES)) {
    panel.append(
      Object.assign(document.createElement('button'), {
        textContent,
        onclick: () => Promise.all(make()).then(shareIntoApp),
      }),
    );
  }
}
