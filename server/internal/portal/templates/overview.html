{{define "title"}}{{.T "overview.title"}}{{end}}

{{define "main"}}
<main>
  <header>
    <p class="vendor-number"><span>{{.T "overview.number"}}</span> <strong>{{.Vendor.Number}}</strong></p>
    <p class="overline">{{.Vendor.Name}}</p>
    {{template "bazaar-heading" .}}
  </header>
  {{template "success-banner" .Notice}}
  <div class="columns">
    <div class="stack">
      {{if .Result}}{{template "result" .}}{{end}}
      {{if .Rows}}{{template "figures" .}}{{end}}
      {{if .EarlierResults}}{{template "earlier-results" .}}{{end}}
      {{if or (not .EntryRefusal) .Values}}
      {{template "entry-form" .}}
      {{else if not .Result}}
      {{template "info-banner" (.DescribeError .EntryRefusal)}}
      {{end}}
      {{template "items" .}}
    </div>
    <aside class="stack{{if not .Rows}} first-on-phone{{end}}">
      {{template "terms" .}}
      <p class="hint">{{.T "overview.privacy"}}</p>
    </aside>
  </div>
</main>
{{end}}

{{define "result"}}
<section class="card result">
  <div>
    <h2 class="overline">{{.T "result.title"}}</h2>
    <p class="display">{{.FormatAmount .Result.CurrentPayoutCents}}</p>
    {{if and .Result.PaidAt (gt .Result.OutstandingCents 0)}}
    <p class="badge warning">{{.T "result.outstanding" "Amount" (.FormatAmount .Result.OutstandingCents)}}</p>
    {{else if .Result.PaidAt}}
    <p class="badge success">{{.T "result.paid"}}</p>
    {{else if gt .Result.OutstandingCents 0}}
    <p class="badge warning">{{.T "result.unpaid"}}</p>
    {{end}}
  </div>
  <a class="button primary" href="{{.HomePath}}/slips/{{.Result.ID}}">{{template "icon" "download"}}{{.T "result.download"}}</a>
</section>
{{end}}

{{define "earlier-results"}}
<section class="card">
  <h2>{{template "icon" "calendar"}}{{.T "result.earlier"}}</h2>
  <ul class="rows scrolling">
    {{range .EarlierResults}}
    <li>
      <a class="row" href="{{$.HomePath}}/slips/{{.ID}}">
        <span class="row-text"><strong>{{.Bazaar.Name}}</strong> <small>{{$.T "result.download"}}</small></span>
        <strong class="amount">{{.FormatAmount .CurrentPayoutCents}}</strong>
        {{template "icon" "download"}}
      </a>
    </li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "figures"}}
{{$itemCount := .Vendor.ItemCounts.CountActive}}
<dl class="figures">
  {{if eq .Bazaar.Status "setup"}}
  <div class="card">
    <dt>{{.T "overview.itemCount"}}</dt>
    <dd>{{$itemCount}} {{with .Bazaar.MaxItemsPerVendor}}<small>{{$.T "overview.outOf" "Total" .}}</small>{{end}}</dd>
  </div>
  <div class="card"><dt>{{.T "overview.offered"}}</dt> <dd>{{.FormatAmount .OfferedCents}}</dd></div>
  {{else}}
  <div class="card"><dt>{{.T "overview.soldCount"}}</dt> <dd>{{.SoldCount}}</dd></div>
  <div class="card"><dt>{{.T "overview.gross"}}</dt> <dd>{{.FormatAmount .GrossCents}}</dd></div>
  {{end}}
</dl>
{{end}}

{{define "entry-form"}}
<form class="card" method="post" action="{{.HomePath}}">
  <h2>{{template "icon" "plus"}}{{.T "overview.addTitle"}}</h2>
  {{with .AddedItem}}
  {{template "success-banner" ($.T "notice.added" "Description" .Description "Price" ($.FormatAmount .PriceCents) "Code" .Code)}}
  {{end}}
  {{template "error-banner" .FormError}}
  <input type="hidden" name="formId" value="{{.FormID}}">
  <div class="fields single-row">
    {{template "item-fields" .}}
    <button class="button primary wide">{{.T "overview.add"}}</button>
  </div>
  {{if and .ChangeRefusal (not .EntryRefusal)}}<p class="hint">{{.DescribeError .ChangeRefusal}}</p>{{end}}
</form>
{{end}}

{{define "items"}}
{{$counts := .Vendor.ItemCounts}}
<section class="card" id="items">
  <div class="card-header">
    <h2>{{template "icon" "tag"}}{{.T "overview.title"}}</h2>
    <div class="actions">
      {{- if not .EntryRefusal}}
      <a class="button" href="{{.HomePath}}/import">{{template "icon" "upload"}}{{.T "import.title"}}</a>
      {{- end}}
      {{- if and .Bazaar.UseLabels (not .Bazaar.ClosedAt) (or $counts.Registered $counts.Labeled)}}
      <a class="button" href="{{.HomePath}}/labels">{{template "icon" "printer"}}{{.T "labels.title"}}</a>
      {{- end -}}
    </div>
  </div>
  {{if .Rows}}
  <ul class="rows">
    {{range .Rows}}
    {{$isEditable := and .Code (not $.ChangeRefusal)}}
    <li>
      <a class="row"{{if $isEditable}} href="{{$.HomePath}}/items/{{.ID}}"{{end}}>
        <span class="tile">{{or .ItemNo "–"}}</span>
        <span class="row-text">
          <strong>{{.Description}}</strong>
          <small>{{.Code}}{{with .Size}} · {{$.T "overview.size" "Size" .}}{{end}}</small>
        </span>
        <span class="row-end">
          <strong class="amount">{{$.FormatAmount .PriceCents}}</strong>
          <span class="badge {{.StatusName}}">{{$.T (print "status." .StatusName)}}</span>
        </span>
        {{if $isEditable}}{{template "icon" "next"}}{{end}}
      </a>
    </li>
    {{end}}
  </ul>
  {{else}}
  <div class="state">
    {{template "icon" "tag"}}
    <h3>{{.T "overview.emptyTitle"}}</h3>
    <p>{{if .EntryRefusal}}{{.T "overview.emptyClosedText"}}{{else}}{{.T "overview.emptyText"}}{{end}}</p>
  </div>
  {{end}}
</section>
{{end}}
