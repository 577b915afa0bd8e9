package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/api"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/support"
)

func (h *handler) ListSupportMessages(ctx context.Context, request api.ListSupportMessagesRequestObject) (api.ListSupportMessagesResponseObject, error) {
	pageRequest, err := parsePageRequest[database.TimeKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Support.ListMessages(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListSupportMessages200JSONResponse{Data: mapSlice(page.Rows, mapSupportMessage), NextCursor: encodeCursor(page.Next)}, nil
}

func (h *handler) CreateSupportMessage(ctx context.Context, request api.CreateSupportMessageRequestObject) (api.CreateSupportMessageResponseObject, error) {
	draft := support.Draft{ID: uuid.New(), Subject: request.Body.Subject, Body: request.Body.Body, AppVersion: request.Body.AppVersion}
	assignIfPresent(&draft.ID, request.Body.ID)
	message, isCreated, err := h.Support.SendMessage(ctx, getActor(ctx), draft)
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CreateSupportMessage200JSONResponse(mapSupportMessage(message)), nil
	}
	return api.CreateSupportMessage201JSONResponse(mapSupportMessage(message)), nil
}

func (h *handler) DeleteSupportMessage(ctx context.Context, request api.DeleteSupportMessageRequestObject) (api.DeleteSupportMessageResponseObject, error) {
	return api.DeleteSupportMessage204Response{}, h.Support.DeleteMessage(ctx, getActor(ctx), request.ID)
}

func mapSupportMessage(message dbgen.SupportMessage) api.SupportMessage {
	return api.SupportMessage{
		ID:         message.ID,
		UserID:     message.UserID,
		Subject:    message.Subject,
		Body:       message.Body,
		AppVersion: message.AppVersion,
		SentAt:     message.SentAt,
	}
}
