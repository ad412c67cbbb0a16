<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>Crisis report: {{ crisis.name }}</title>
<style>
  @page { margin: 16mm; }
  * { box-sizing: border-box; }
  body { margin: 0; background: #f3f4f6; color: #111827; font: 15px/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  main { max-width: 820px; margin: 32px auto; padding: 40px 48px; background: #fff; border-top: 6px solid #dc2626; box-shadow: 0 1px 3px rgb(0 0 0 / 12%); overflow-wrap: anywhere; }
  .masthead { display: flex; justify-content: space-between; gap: 16px; color: #4b5563; font-size: 13px; font-weight: 600; }
  .masthead strong { color: #b91c1c; letter-spacing: 0.08em; text-transform: uppercase; white-space: nowrap; }
  h1 { margin: 12px 0 24px; font-size: 30px; line-height: 1.2; }
  dl { display: grid; grid-template-columns: 3fr 3fr 2fr; gap: 16px; margin: 0; padding: 16px 0; border-block: 1px solid #e5e7eb; }
  dt { color: #4b5563; font-size: 12px; font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; }
  dd { margin: 0; color: #4b5563; }
  dt + dd { color: #111827; font-weight: 700; }
  h2 { margin: 32px 0 16px; font-size: 16px; break-after: avoid; }
  ol { margin: 0; padding: 0; list-style: none; }
  li { display: grid; grid-template-columns: 60px minmax(0, 1fr); break-inside: avoid; }
  time { font-weight: 700; font-variant-numeric: tabular-nums; }
  time small { display: block; color: #4b5563; font-size: 11px; font-weight: 500; }
  article { position: relative; padding: 0 0 22px 20px; border-left: 2px solid #e5e7eb; }
  article::before { content: ""; position: absolute; top: 7px; left: -6px; width: 10px; height: 10px; border-radius: 50%; background: #4b5563; }
  .category { margin-left: 8px; padding: 2px 10px; border-radius: 999px; background: #f3f4f6; color: #374151; font-size: 12px; font-weight: 600; white-space: nowrap; }
  .text { margin: 4px 0 0; white-space: pre-wrap; }
  .media { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 10px; }
  figure { position: relative; margin: 0; }
  img { display: block; max-width: 100%; height: 120px; border-radius: 6px; object-fit: contain; }
  figcaption { position: absolute; bottom: 6px; left: 6px; padding: 0 6px; border-radius: 4px; background: #111827; color: #fff; font-size: 12px; }
  .note, footer { margin: 6px 0 0; color: #4b5563; font-size: 13px; }
  .empty { margin: 32px 0; color: #4b5563; }
  footer { margin-top: 16px; padding-top: 16px; border-top: 1px solid #e5e7eb; }
  @media (max-width: 600px) { main { margin: 0; padding: 24px 16px; } dl { grid-template-columns: 1fr; } h1 { font-size: 24px; } }
  @media print { body { background: none; } main { max-width: none; margin: 0; padding: 20px 0 0; box-shadow: none; } }
</style>
</head>
<body>
<main>
  <header>
    <div class="masthead"><strong>Crisis report</strong><span>{{ authority_name }}</span></div>
    <h1><bdi>{{ crisis.name }}</bdi></h1>
    <dl>
      <div>
        <dt>Opened</dt>
        <dd>{{ crisis.opened_at | date_and_time }}</dd>
        <dd>by <bdi>{{ crisis.opened_by_name }}</bdi></dd>
      </div>
      <div>
        <dt>Closed</dt>
        {% if crisis.closed_at %}
        <dd>{{ crisis.closed_at | date_and_time }}</dd>
        <dd>by <bdi>{{ crisis.closed_by_name }}</bdi></dd>
        {% else %}
        <dd>Still open</dd>
        {% endif %}
      </div>
      <div>
        <dt>Duration</dt>
        <dd>{{ ((crisis.closed_at or generated_at) - crisis.opened_at) | duration }}</dd>
        <dd>{{ entry_count }} {{ "entry" if entry_count == 1 else "entries" }}</dd>
      </div>
    </dl>
  </header>
  {% for day, entries in days %}
  <section>
    <h2>{{ day | long_date }}</h2>
    <ol>
      {% for entry in entries %}
      <li>
        <time datetime="{{ entry.created_at.isoformat() }}">{{ entry.created_at | time }}<small>{{ entry.created_at | zone }}</small></time>
        <article>
          <strong><bdi>{{ entry.author_name }}</bdi></strong><span class="category">{{ category_labels.get(entry.category, entry.category) }}</span>
          {% if entry.text %}
          <p class="text" dir="auto">{{ entry.text }}</p>
          {% endif %}
          {% if entry.media %}
          <div class="media">
            {% for media in entry.media %}
            {% if media.id in thumbnails %}
            <figure>
              <img src="data:image/jpeg;base64,{{ thumbnails[media.id] }}" alt="{{ media.kind | capitalize }} {{ loop.index }} of {{ loop.length }}">
              {% if media.duration_sec is not none %}
              <figcaption>Video, {{ media.duration_sec | round | int }} s</figcaption>
              {% endif %}
            </figure>
            {% else %}
            <p class="note">{{ media.kind | capitalize }} {{ loop.index }} is not available.</p>
            {% endif %}
            {% endfor %}
          </div>
          {% endif %}
          {% if entry.lat is not none %}
          <p class="note">Position {{ "%.5f, %.5f" | format(entry.lat, entry.lng) }}</p>
          {% endif %}
          {% if entry.received_at - entry.created_at > late_receipt_threshold %}
          <p class="note">Received {{ entry.received_at | date_and_time }}</p>
          {% endif %}
        </article>
      </li>
      {% endfor %}
    </ol>
  </section>
  {% else %}
  <p class="empty">No entries were written in this crisis logbook.</p>
  {% endfor %}
  <footer>Produced by Gantry on {{ generated_at | date_and_time }}. Times are in the {{ time_zone }} time zone.</footer>
</main>
</body>
</html>
