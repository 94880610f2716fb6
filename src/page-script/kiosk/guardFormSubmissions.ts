import type { PageChannel } from '../PageChannel';

/**
 * Android does not ask the app about a POST. In kiosk mode, a submission to another origin
 * therefore waits here until the app's navigation policy allows it.
 */
export function guardFormSubmissions(channel: PageChannel): void {
  const { submit, requestSubmit } = HTMLFormElement.prototype;
  let pending: { url: string; resume(): void } | null = null;
  let isResuming = false;

  /** Returns whether the submission must wait for the app. */
  function deferSubmission(action: string | null, resume: () => void): boolean {
    if (!channel.settings.isKioskLocked) return false;
    const { href: url, origin, protocol } = new URL(action || location.href, document.baseURI);
    if (origin === location.origin || protocol === 'javascript:') return false;
    pending = { url, resume };
    channel.send({ type: 'formSubmissionRequested', url });
    return true;
  }

  function checkSubmitEvent(event: SubmitEvent): void {
    if (event.defaultPrevented || !event.isTrusted) return;
    const form = event.target as HTMLFormElement;
    const { submitter } = event;
    // A field named "action" shadows the form's property, so the attribute is read.
    const action = submitter?.getAttribute('formaction') ?? form.getAttribute('action');
    if (deferSubmission(action, () => requestSubmit.call(form, submitter))) event.preventDefault();
  }

  window.addEventListener(
    'submit',
    (event) => {
      // The page's handlers have already run for a resumed submission.
      if (isResuming) event.stopImmediatePropagation();
      // Added during the dispatch, the check runs after every handler that could cancel the event.
      else window.addEventListener('submit', checkSubmitEvent, { once: true });
    },
    true,
  );

  // submit() fires no event, so only its replacement can see the call.
  HTMLFormElement.prototype.submit = function () {
    const submitForm = (): void => submit.call(this);
    if (!deferSubmission(this.getAttribute('action'), submitForm)) submitForm();
  };

  channel.onCommand('allowFormSubmission', ({ url }) => {
    if (pending?.url !== url) return;
    const { resume } = pending;
    pending = null;
    isResuming = true;
    try {
      resume();
    } finally {
      isResuming = false;
    }
  });
}
