// Written from app/pdfViewer whenever Metro starts.
const viewerPage = require('../../../../assets/generated/pdfViewer.html');

export default viewerPage;
