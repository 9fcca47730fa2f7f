package main

import "github.com/go-chi/chi/v5"

func (d devRoutes) mountGameRoutes(chi.Router) {}
