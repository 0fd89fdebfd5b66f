// The element ids, the global function names and the order of DOM changes are those of the real portal.
const getElement = (id) => document.getElementById(id);

const setVisibility = (visibilityById) => Object.entries(visibilityById).forEach(([id, isVisible]) => (getElement(id).hidden = !isVisible));

const sendAction = async (route, fields, handleResponse) => {
  const response = await fetch(`?p=${route}`, { method: 'POST', body: new URLSearchParams(fields) }).catch(() => null);
  // The real portal shows nothing after a network error.
  if (!response) return;
  const body = await response.json();
  if (body.errormsg) {
    document.querySelector('.alert-danger-cust').textContent = body.errormsg;
    getElement('validateError').showModal();
  }
  handleResponse(body);
};

const readForm = () => Object.fromEntries(new FormData(document.forms.search));

const replaceCaptcha = (captchaHtml) => {
  getElement('div_captcha').innerHTML = captchaHtml;
  document.forms.search.captcha_code.value = '';
};

// Even a wrong CAPTCHA leaves the form hidden and the CNR cleared.
window.funViewCinoHistory = () => {
  getElement('history_cnr').innerHTML = '';
  sendAction('cnr_status/searchByCNR/', readForm(), (body) => {
    replaceCaptcha(body.div_captcha);
    getElement('cino').value = '';
    getElement('history_cnr').innerHTML = body.casetype_list ?? '';
  });
  setVisibility({ cnr_div: false, main_back_cnr: true, history_cnr: true });
};

window.main_back = () => setVisibility({ cnr_div: true, main_back_cnr: false, history_cnr: false, caseBusinessDiv_cnr: false });

window.back_fun = () => setVisibility({ main_back_cnr: true, history_cnr: true, caseBusinessDiv_cnr: false });

// After a refusal the previous hearing's business stays in the page.
window.viewBusiness = (businessDate) =>
  sendAction('home/viewBusiness', { businessDate }, (body) => {
    setVisibility({ main_back_cnr: false, history_cnr: false, caseBusinessDiv_cnr: true });
    if (body.data_list) getElement('caseBusinessDiv_cnr').innerHTML = body.data_list;
  });

window.displayPdf = (filename) =>
  sendAction('home/display_pdf', { filename }, ({ order }) => {
    if (!order) return;
    if (matchMedia('(max-width: 767px)').matches) {
      window.open(new URL(order, location.href).href, '_blank');
    } else {
      getElement('modal_order_body').replaceChildren(Object.assign(document.createElement('object'), { data: order }));
      getElement('modalOders').showModal();
    }
  });

window.submit_causelist = (cicri) =>
  sendAction('cause_list/submitCauseList', { ...readForm(), cicri }, (body) => {
    replaceCaptcha(body.div_captcha);
    if (body.case_data) getElement('res_cause_list').innerHTML = body.case_data;
  });
