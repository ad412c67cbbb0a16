{# Mail clients ignore style sheets and most layout properties, hence tables and inline styles. #}
<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f3f4f6;color:#111827;font:15px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;table-layout:fixed;overflow-wrap:anywhere">
  <tr>
    <td style="padding:16px 24px;background:#111827;border-radius:12px 12px 0 0;color:#d1d5db;font-size:13px">
      <strong style="color:#ffffff;font-size:16px">Gantry</strong>&ensp;{{ authority_name }}
    </td>
  </tr>
  <tr>
    <td style="padding:24px;background:#ffffff;border-radius:0 0 12px 12px">{% block content %}{% endblock %}</td>
  </tr>
  <tr>
    <td style="padding:16px 24px;color:#4b5563;font-size:13px">{% block reason %}{% endblock %}</td>
  </tr>
</table>
</body>
</html>
