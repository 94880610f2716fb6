export interface BrowserNotice {
  title: string;
  message: string;
}

export function createNotAllowedNotice(host: string | null): BrowserNotice {
  return {
    title: 'Not allowed',
    message: host ? `Ask your administrator to allow ${host}.` : 'This kind of link is blocked.',
  };
}

export const BROWSER_NOTICES = {
  downloadBlocked: { title: 'Not allowed', message: 'Downloads are off in kiosk mode.' },
  noAppForLink: { title: 'Can’t open this link', message: 'Install an app that opens it.' },
  pageNotPrintable: {
    title: 'Can’t print this page',
    message: 'Wait for it to load, then try again.',
  },
  pageTooLargeToPrint: {
    title: 'Too large to print',
    message: 'Show fewer rows or pictures, then try again.',
  },
  printFailed: { title: 'Printing failed', message: 'Check the printer, then try again.' },
} satisfies Record<string, BrowserNotice>;
