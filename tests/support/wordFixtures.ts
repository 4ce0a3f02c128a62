export function convertDocx(runTool, bytes) {
  return runTool("word-to-pdf", [{ name: "input.docx", bytes }]);
}

export function formatField(instruction, { result = "", formData = "" }) {
  return `<w:p><w:r><w:fldChar w:fldCharType="begin">${formData}</w:fldChar></w:r>
    <w:r><w:instrText> ${instruction} </w:instrText></w:r><w:r><w:fldChar w:fldCharType="separate"/></w:r>
    <w:r><w:t>${result}</w:t></w:r><w:r><w:fldChar w:fldCharType="end"/></w:r></w:p>`;
}
