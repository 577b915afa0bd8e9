package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/account"
	"tagtill/server/internal/database/dbgen"
)

func (h *handler) RegisterAccount(ctx context.Context, request api.RegisterAccountRequestObject) (api.RegisterAccountResponseObject, error) {
	session, err := h.Accounts.RegisterAccount(ctx, account.Registration{
		Email:       request.Body.Email,
		Password:    request.Body.Password,
		DisplayName: request.Body.DisplayName,
	})
	if err != nil {
		return nil, err
	}
	return api.RegisterAccount201JSONResponse(mapSession(session)), nil
}

func (h *handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := h.Accounts.LogIn(ctx, request.Body.Email, request.Body.Password, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.LogIn200JSONResponse(mapSession(session)), nil
}

func (h *handler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.Accounts.LogOut(ctx, getActor(ctx))
}

func (h *handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getOrZero(request.Body.Locale))
}

func (h *handler) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	reset := account.PasswordReset{Email: request.Body.Email, Code: request.Body.Code, Password: request.Body.Password}
	return api.ConfirmPasswordReset204Response{}, h.Accounts.ConfirmPasswordReset(ctx, reset)
}

func (h *handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCurrentUser200JSONResponse(mapUser(user)), nil
}

func (h *handler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.RenameUser(ctx, getActor(ctx), request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return api.UpdateCurrentUser200JSONResponse(mapUser(user)), nil
}

func (h *handler) DeleteCurrentUser(ctx context.Context, request api.DeleteCurrentUserRequestObject) (api.DeleteCurrentUserResponseObject, error) {
	return api.DeleteCurrentUser204Response{}, h.Accounts.DeleteAccount(ctx, getActor(ctx), request.Body.Password)
}

func mapSession(session account.Session) api.Session {
	return api.Session{Token: session.Token, User: mapUser(session.User)}
}

func mapUser(user dbgen.User) api.User {
	return api.User{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName}
}
