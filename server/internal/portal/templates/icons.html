{{define "icon" -}}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="
  {{- if eq . "tag"}}M3 3h9l9 9-9 9-9-9zM8 8h.01
  {{- else if eq . "plus"}}M12 5v14M5 12h14
  {{- else if eq . "check"}}M5 12.5l5 5L19 7
  {{- else if eq . "back"}}M14.5 5.5L8 12l6.5 6.5
  {{- else if eq . "next"}}M9.5 5.5L16 12l-6.5 6.5
  {{- else if eq . "upload"}}M12 15V4M7.5 8.5L12 4l4.5 4.5M4 15v5h16v-5
  {{- else if eq . "download"}}M12 4v11M7.5 10.5L12 15l4.5-4.5M4 15v5h16v-5
  {{- else if eq . "printer"}}M7 9V3h10v6M7 18H3V9h18v9h-4M7 14h10v7H7z
  {{- else if eq . "calendar"}}M4 5h16v16H4zM4 10h16M8 3v4M16 3v4
  {{- else if eq . "note"}}M4 4h16v13H9l-5 4zM8 9h8M8 13h5
  {{- else if eq . "mail"}}M3 5h18v14H3zM3 7l9 6 9-6
  {{- else if eq . "user"}}M12 4a4 4 0 100 8 4 4 0 000-8zM4 21c0-4 4-6 8-6s8 2 8 6
  {{- else if eq . "trash"}}M4 7h16M9 7V4h6v3M6 7l1 14h10l1-14
  {{- else if eq . "info"}}M12 3a9 9 0 100 18 9 9 0 000-18zM12 11v5M12 8h.01
  {{- else if eq . "alert"}}M12 3a9 9 0 100 18 9 9 0 000-18zM12 8v5M12 16h.01
  {{- end}}"/></svg>
{{- end}}
