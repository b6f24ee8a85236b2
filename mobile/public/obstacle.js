// Says why the app did not start. It is ES5, and apart from the app, for browsers that cannot parse the app.
/* global window, document */
window.addEventListener('load', function () {
  var UPDATE = 'The diary needs Safari 16, Chrome 103, Firefox 104 or later.';
  var MESSAGES = {
    insecure: [
      'The diary needs a secure address',
      'Open it at an address that starts with https://. Whoever runs your server can give you one.',
    ],
    storage: [
      'This browser cannot store the diary',
      'Allow this site to store data, or leave private browsing, then reload this page.',
    ],
    outdated: ['This browser cannot open the diary', 'Update the browser, or use another. ' + UPDATE],
    unloaded: [
      'The diary could not start',
      'Check your connection and reload this page. If that does not help, update the browser. ' + UPDATE,
    ],
  };

  var message = MESSAGES[document.documentElement.getAttribute('data-obstacle') || 'unloaded'];
  if (!message) return;
  var notice = document.createElement('div');
  notice.className = 'obstacle';
  notice.setAttribute('role', 'alert');
  notice.appendChild(document.createElement('h1')).textContent = message[0];
  notice.appendChild(document.createElement('p')).textContent = message[1];
  document.body.insertBefore(notice, document.body.firstChild);
});
