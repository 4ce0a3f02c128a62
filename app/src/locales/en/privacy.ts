export const privacy = {
  sizeChange: { before: "{{size}} → ", saving: "−{{percent}}" },
  compress: {
    missedTitle: "It doesn’t fit in {{size}}",
    missedMessage:
      "{{size}} is as small as this file gets. Remove some pages, or split it into parts.",
    unchangedTitle: "This file didn’t get any smaller",
    unchangedMessage: "Here’s your original to save or share.",
  },
  protect: {
    noticeTitle: "Keep this password safe",
    noticeMessage:
      "Sheaf doesn’t store it, and can’t open the file without it.",
  },
  unlock: {
    noticeTitle: "Is this file yours?",
    noticeMessage:
      "Remove a password only if you own the file, or have its owner’s permission.",
  },
  success: {
    protect: {
      title: "Locked with AES-256",
      message: "Send the password separately from the file.",
    },
    unlock: {
      title: "Password removed",
      message: "Anyone with this copy can open it.",
    },
    "web-optimize": {
      title: "Ready for the web",
      message: "Browsers can show page 1 while the rest downloads.",
    },
  },
  repair: {
    recovered_one: "{{count, number}} page recovered",
    recovered_other: "{{count, number}} pages recovered",
    lost_one: "{{count, number}} page is missing from the file.",
    lost_other: "{{count, number}} pages are missing from the file.",
    incomplete_one:
      "{{count, number}} page lost fonts or pictures, and may look wrong.",
    incomplete_other:
      "{{count, number}} pages lost fonts or pictures, and may look wrong.",
    check: "Check that no page is missing before you delete the damaged file.",
  },
  hiddenData: {
    found: "Found in this file",
    noneTitle: "No hidden data found",
    noneMessage:
      "This file has no properties, attachments, scripts, comments or earlier versions.",
    removed: "Removed",
    nothingRemoved: "Nothing was removed",
    kinds: {
      metadata: "Document properties",
      attachments_one: "{{count, number}} attached file",
      attachments_other: "{{count, number}} attached files",
      scripts_one: "{{count, number}} script",
      scripts_other: "{{count, number}} scripts",
      comments_one: "{{count, number}} comment or markup",
      comments_other: "{{count, number}} comments and markups",
      revisions_one: "{{count, number}} earlier version",
      revisions_other: "{{count, number}} earlier versions",
    },
    descriptions: {
      metadata: "Dates, editing history and photo details",
      attachments: "Files stored inside the PDF",
      scripts: "Code that runs in a PDF reader, such as a form’s sums",
      comments: "Notes, highlights, drawings and stamps",
      revisions: "May hold deleted text. Always removed.",
    },
  },
  redact: {
    tabsLabel: "How to mark",
    tabs: { find: "Find", draw: "Draw", pages: "Pages" },
    searchField: "Name, number or phrase",
    addTerm: "Add",
    emptyTitle: "What should stay private?",
    emptyMessage:
      "Search for it, draw a box over it, or choose whole pages. It’s deleted from the file, not just covered.",
    patterns: {
      email: "Email addresses",
      phone: "Phone numbers",
      card: "Card numbers",
    },
    term: "“{{term}}”",
    removeSearch: "Remove {{title}}",
    searching: "Searching…",
    noMatches: "No matches",
    matchCount_one: "{{count, number}} match",
    matchCount_other: "{{count, number}} matches",
    unsearchedCount_one: "{{count, number}} page not searched",
    unsearchedCount_other: "{{count, number}} pages not searched",
    shortPage: "p. {{page}}",
    showOnPage: "Show on page {{page}}",
    drawBoxes: "Draw boxes",
    drawHint: "Drag to cover. Two fingers scroll.",
    reviewHint: "Tap a mark to remove it.",
    boxRemoved: "Box removed",
    pagesHint: "Tap the pages to black out completely",
    run: "Redact",
    runHidden: "Redact hidden copies",
    runCount_one: "Redact {{count, number}} item",
    runCount_other: "Redact {{count, number}} items",
    discard: {
      title: "Discard your marks?",
      message: "Nothing has been redacted yet.",
      confirm: "Discard",
    },
    scans: {
      title_one: "Page {{pages}} is a scan or a picture",
      title_other: "Pages {{pages}} are scans or pictures",
      message: "Words in a picture can’t be found until they’re recognized.",
      recognize: "Recognize text",
      progress: "Reading scan {{page}} of {{pageCount}}…",
      doneTitle: "Scans are searched too",
      doneMessage: "Recognition can miss words, so look over those pages.",
    },
    removed_one: "{{count, number}} item removed",
    removed_other: "{{count, number}} items removed",
    verified: "Checked: nothing remains under the black boxes.",
    hiddenOnly: {
      title: "Hidden copies removed",
      message: "They were in the file’s properties, links or bookmarks.",
    },
    unsearched: {
      title_one: "Page {{pages}} wasn’t fully searched",
      title_other: "Pages {{pages}} weren’t fully searched",
      message: "Your words may still show in a picture. Look before you share.",
    },
    rasterized: {
      title_one: "Page {{pages}} is now a picture",
      title_other: "Pages {{pages}} are now pictures",
      message: "That was the only safe way. Text there can’t be selected.",
    },
    attachments: {
      title_one: "{{count, number}} attached file removed",
      title_other: "{{count, number}} attached files removed",
      message: "An attachment could hold what you redacted.",
    },
  },
};
