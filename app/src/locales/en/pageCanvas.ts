export const pageCanvas = {
  counter: "{{page}} / {{pageCount}}",
  currentPage: "Page {{page}} of {{pageCount}}",
  goToPage: "Go to page {{page}}",
  pageFailed: "This page is damaged and can’t be shown.",
};
