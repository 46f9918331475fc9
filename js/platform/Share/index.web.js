import {copyText} from '../Clipboard/index.web';

/** Resolves to null where the browser refuses, as it does for some file types and once the tap is a few seconds old. */
async function openSheet(data) {
  if (!navigator.canShare?.(data)) {
    return null;
  }
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') {
      return 'cancelled';
    }
    if (error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

function download(uri, name) {
  Object.assign(document.createElement('a'), {href: uri, download: name}).click();
  return 'downloaded';
}

async function copy(text) {
  await copyText(text);
  return 'copied';
}

/** Offers a blob: or data: URL through the Web Share sheet, or else downloads it. */
export async function shareFile({uri, name, type, message}) {
  if (!navigator.canShare) {
    return download(uri, name);
  }
  const file = new File([await (await fetch(uri)).blob()], name, {type});
  return (await openSheet({files: [file], ...(message && {text: message})})) ?? download(uri, name);
}

export async function shareText(text) {
  return (await openSheet({text})) ?? copy(text);
}
