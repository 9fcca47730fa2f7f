package main

import (
	"encoding/json"
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/google/uuid"

	"floodlight/dev/fakes"
	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/auth"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/notifications"
)

// devRoutes serves /dev, which reads the fakes and arranges state for the Playwright tests.
type devRoutes struct {
	db         *database.DB
	issuer     logins.Issuer
	smsSender  *fakes.SmsSender
	pushSender *fakes.PushSender
}

type smsCode struct {
	Code string `json:"code"`
}

// wrapAPI adds the dev routes, and CORS for the browser preview.
func (d devRoutes) wrapAPI(apiHandler http.Handler) http.Handler {
	router := chi.NewRouter()
	router.Get("/dev/sms", respondWithJSON(d.getLatestCode))
	router.Get("/dev/pushes", respondWithJSON(d.listPushes))
	router.Post("/dev/users", respondWithJSON(d.createUser))
	router.Post("/dev/sessions", respondWithJSON(d.createSession))
	d.mountGameRoutes(router)

	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.Handle("/", apiHandler)
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://127.0.0.1:*", "http://localhost:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         3600,
	})(mux)
}

func (d devRoutes) getLatestCode(r *http.Request) (smsCode, error) {
	// An unescaped + in a query string arrives as a space.
	phone, err := auth.NormalizePhone("+" + strings.TrimLeft(r.URL.Query().Get("phone"), "+ "))
	if err != nil {
		return smsCode{}, err
	}
	sent := d.smsSender.ListSent(phone)
	if len(sent) == 0 {
		return smsCode{}, apierror.NotFound("SMS")
	}
	return smsCode{Code: sent[len(sent)-1].Code}, nil
}

func (d devRoutes) listPushes(r *http.Request) ([]notifications.Push, error) {
	userID, err := uuid.Parse(r.URL.Query().Get("userId"))
	if err != nil {
		return nil, apierror.InvalidField("userId", "must be a UUID")
	}
	return d.pushSender.ListSent(userID), nil
}

func (d devRoutes) createUser(r *http.Request) (api.Session, error) {
	profile, err := decodeBody[logins.Profile](r)
	if err != nil {
		return api.Session{}, err
	}
	return d.issuer.CreateUser(r.Context(), profile)
}

func (d devRoutes) createSession(r *http.Request) (api.Session, error) {
	profile, err := decodeBody[logins.Profile](r)
	if err != nil {
		return api.Session{}, err
	}
	return d.issuer.SignIn(r.Context(), profile.Username)
}

func decodeBody[Body any](r *http.Request) (Body, error) {
	var body Body
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return body, apierror.BadRequest(api.ErrorCodeInvalidRequest, err.Error())
	}
	return body, nil
}

func respondWithJSON[Body any](handle func(r *http.Request) (Body, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		body, err := handle(r)
		if err == nil {
			w.Header().Set("Content-Type", "application/json")
			err = json.NewEncoder(w).Encode(body)
		}
		if err != nil {
			httpserver.WriteError(w, r, err)
		}
	}
}
