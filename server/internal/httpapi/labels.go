package httpapi

import (
	"bytes"
	"context"

	"github.com/oapi-codegen/nullable"

	"tagtill/server/api"
	"tagtill/server/internal/label"
	"tagtill/server/internal/pdf"
)

func (h *handler) ListLabelLayouts(context.Context, api.ListLabelLayoutsRequestObject) (api.ListLabelLayoutsResponseObject, error) {
	return api.ListLabelLayouts200JSONResponse{
		Data: mapSlice(label.ListLayouts(), mapLabelLayout), NextCursor: nullable.NewNullNullable[string](),
	}, nil
}

func (h *handler) GenerateLabels(ctx context.Context, request api.GenerateLabelsRequestObject) (api.GenerateLabelsResponseObject, error) {
	document, err := h.Labels.GenerateLabels(ctx, getActor(ctx), request.BazaarID, parseLabelRequest(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.GenerateLabels200ApplicationPdfResponse{Body: bytes.NewReader(document), ContentLength: int64(len(document))}, nil
}

func (h *handler) PreviewLabels(ctx context.Context, request api.PreviewLabelsRequestObject) (api.PreviewLabelsResponseObject, error) {
	preview, err := h.Labels.PreviewLabels(ctx, getActor(ctx), request.BazaarID, parseLabelRequest(*request.Body))
	if err != nil {
		return nil, err
	}
	response := api.PreviewLabels200JSONResponse{LabelCount: preview.LabelCount, PageCount: preview.PageCount, ItemIds: preview.ItemIDs}
	if drawing := preview.FirstLabel; drawing != nil {
		response.FirstLabel = &api.LabelDrawing{
			Code: drawing.Code, Texts: mapSlice(drawing.Texts, mapLabelText), Bars: mapSlice(drawing.Bars, mapLabelBar),
		}
	}
	return response, nil
}

func parseLabelRequest(body api.LabelRequest) label.Request {
	return label.Request{
		LayoutID:      body.LayoutID,
		ItemIDs:       getOrZero(body.ItemIds),
		VendorID:      body.VendorID,
		OnlyUnlabeled: getOrZero(body.OnlyUnlabeled),
		StartIndex:    getOrZero(body.StartIndex),
		OffsetX:       getOrZero(body.OffsetXMm),
		OffsetY:       getOrZero(body.OffsetYMm),
		ShowCutLines:  getOrZero(body.ShowCutLines),
	}
}

func mapLabelLayout(layout label.Layout) api.LabelLayout {
	return api.LabelLayout{
		ID:            layout.ID,
		PageName:      layout.Paper.Name,
		PageWidthMm:   layout.Paper.Width,
		PageHeightMm:  layout.Paper.Height,
		ColumnCount:   layout.ColumnCount,
		RowCount:      layout.RowCount,
		LabelWidthMm:  layout.Width,
		LabelHeightMm: layout.Height,
		LeftMm:        layout.Left,
		TopMm:         layout.Top,
		PitchXMm:      layout.PitchX,
		PitchYMm:      layout.PitchY,
		IsDefault:     layout.IsDefault,
	}
}

func mapLabelText(text pdf.Text) api.LabelText {
	return api.LabelText{
		Text: text.Value, XMm: text.X, YMm: text.Y, FontSizeMm: text.Style.Size * pdf.MillimetersPerPoint, IsBold: text.Style.IsBold,
	}
}

func mapLabelBar(bar pdf.Rectangle) api.LabelBar {
	return api.LabelBar{XMm: bar.X, YMm: bar.Y, WidthMm: bar.Width, HeightMm: bar.Height}
}
