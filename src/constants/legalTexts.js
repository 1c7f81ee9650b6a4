import fontLicenceParagraphs from '../../assets/data/fontLicence.json';
import { FREE_DAILY_ASK_LIMIT, FREE_ENTRY_LIMIT, MAX_STORED_ASK_COUNT } from '../domain/limits.js';

export const PRIVACY_SUMMARY =
  'No account and no analytics. Your log stays on this phone, so an export is its only backup. A coach question sends the method name and your question, and nothing else.';

export const RENEWAL_TERMS =
  'Monthly and Yearly renew automatically until you cancel in your app store’s subscription settings, at least 24 hours before the period ends. Lifetime is paid once.';

export const LEGAL_DOCUMENTS = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        text: 'Pourwell has no accounts, no advertising and no analytics. It collects nothing about you.',
      },
      {
        heading: 'On your phone',
        text: `Your brew log, your settings and your latest ${MAX_STORED_ASK_COUNT} coach questions are stored on this phone and left out of its cloud backup. An export is the log’s only backup: deleting the app deletes the log. An export goes only where you send it.`,
      },
      {
        heading: 'The coach',
        text: 'When you tap Send or Retry, the method name and your question go to Pourwell’s server, which passes them to an AI model with that method’s standard recipe. Our server keeps neither the question nor the answer. The company that runs the model has its own terms, so leave personal details out.',
      },
      {
        text: 'Like any server, ours sees the network address that a question comes from. To limit overuse it keeps a scrambled form, which cannot be traced to the address after 30 minutes, and never records the address.',
      },
      {
        heading: 'Purchases',
        text: 'Your app store handles payment. Pourwell never sees your card or your name. The proof of purchase is kept in this phone’s secure storage.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Free and Pro',
        text: `Every recipe and Brew mode are free, with a log of ${FREE_ENTRY_LIMIT} brews and ${FREE_DAILY_ASK_LIMIT} coach questions a day. Pro removes both limits. The coach needs a connection and can be busy at times.`,
      },
      {
        heading: 'Payment and renewal',
        text: `${RENEWAL_TERMS} Your app store takes payment and handles refunds.`,
      },
      {
        heading: 'If Pro ends',
        text: `You keep every entry and can still read, edit, delete and export them. You can add new ones while the log holds fewer than ${FREE_ENTRY_LIMIT}.`,
      },
      {
        heading: 'Brew with care',
        text: 'Brewing involves hot water, flames and pressure. Follow your equipment’s own safety instructions first. Coach answers come from an AI model and can be wrong.',
      },
      {
        heading: 'Names',
        text: 'Brewer names belong to their owners. A recipe that is based on someone’s technique is not endorsed by them.',
      },
    ],
  },
  fontLicence: {
    title: 'Font licence',
    sections: fontLicenceParagraphs.map((text) => ({ text })),
  },
};
