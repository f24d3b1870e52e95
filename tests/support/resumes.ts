import { PDFiumLibrary } from '@hyzyla/pdfium';

/** Made-up, with only the fields that the API requires. */
export const RESUME = {
  template: 'modern',
  contact: { name: 'Maya Okafor', email: 'maya@example.com', phone: '+44 20 7946 0958', location: 'Leeds, UK' },
  summary:
    'Operations manager with nine years in regional logistics. I turn late, costly routes into dependable ones, and build teams that stay.',
  experience: [
    {
      title: 'Operations Manager',
      employer: 'Northgate Freight',
      start: '2021-01',
      end: '',
      details:
        'Led 42 people across two depots, and raised on-time delivery from 88% to 97%\nRenegotiated fuel and fleet contracts, saving £310,000 a year',
    },
    {
      title: 'Transport Planner',
      employer: 'Aire Valley Foods',
      start: '2017-06',
      end: '2020-12',
      details: 'Planned daily routes for 60 chilled vehicles\nTrained five new planners',
    },
  ],
  education: [{ degree: 'BSc Supply Chain Management', school: 'University of Hull', start: '2013', end: '2016' }],
  skills: ['Route planning', 'Budgeting', 'SQL', 'Team leadership'],
};

export const BLANK_RESUME = {
  template: 'classic',
  contact: { name: '', email: '', phone: '', location: '' },
  summary: '',
  experience: [],
  education: [],
  skills: [],
};

/** No two lines are alike, within a resume or between two with different marks. */
export function longResume(jobs, mark = 'a') {
  const line = (job, point) =>
    `Cut the waiting time at depot ${mark}${job}-${point} by reworking its shifts, loading plan and carrier contracts`;
  const experience = Array.from({ length: jobs }, (_, job) => ({
    title: `Depot Manager ${mark}${job}`,
    employer: `Carrier ${mark}${job} Ltd`,
    start: `${2020 - (job % 40)}-03`,
    end: `${2021 - (job % 40)}-02`,
    details: Array.from({ length: 6 }, (_, point) => line(job, point)).join('\n'),
  }));
  return { ...RESUME, summary: `${RESUME.summary} (${mark})`, experience };
}

let pdfium;

/** The text and size of each page, as Chrome's PDF engine reads them. */
export async function readPdf(bytes) {
  pdfium ??= PDFiumLibrary.init();
  const document = await (await pdfium).loadDocument(bytes);
  const pages = [...document.pages()].map((page) => ({ text: page.getText(), ...page.getOriginalSize() }));
  document.destroy();
  return { pages, text: pages.map(({ text }) => text).join('\n') };
}
