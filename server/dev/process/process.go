// Package process builds the production binary and runs it as a child process, for benchmarks and
// fault tests.
package process

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"floodlight/dev/apiclient"
)

const startTimeout = time.Minute

// Server is a running `floodlight serve`.
type Server struct {
	URL string
	PID int

	command *exec.Cmd
	exited  chan struct{}
	exitErr error
}

// BuildBinary compiles the production binary into outputDirectory and returns its path.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	path := filepath.Join(outputDirectory, "floodlight")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", path, "floodlight/cmd/floodlight").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the production binary: %w\n%s", err, output)
	}
	return path, nil
}

// FindFreeAddress returns a loopback TCP address that was free a moment ago.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// StartServer runs the binary with exactly the given variables, which include HTTP_ADDRESS, and
// waits until it is healthy.
func StartServer(ctx context.Context, binaryPath string, variables map[string]string, log io.Writer) (*Server, error) {
	command := exec.Command(binaryPath, "serve")
	command.Stderr = log
	for name, value := range variables {
		command.Env = append(command.Env, name+"="+value)
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	server := &Server{URL: "http://" + variables["HTTP_ADDRESS"], PID: command.Process.Pid, command: command, exited: make(chan struct{})}
	go func() {
		server.exitErr = command.Wait()
		close(server.exited)
	}()
	if err := server.waitUntilHealthy(ctx); err != nil {
		return nil, errors.Join(err, server.Stop(os.Kill))
	}
	return server, nil
}

// Stop sends signal unless the process has exited, waits for the exit and returns its error.
func (s *Server) Stop(signal os.Signal) error {
	if err := s.command.Process.Signal(signal); err != nil && !errors.Is(err, os.ErrProcessDone) {
		return err
	}
	<-s.exited
	return s.exitErr
}

func (s *Server) waitUntilHealthy(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		response, err := apiclient.Client{BaseURL: s.URL}.Send(ctx, http.MethodGet, "/healthz", nil)
		if err == nil && response.Status == http.StatusNoContent {
			return nil
		}
		select {
		case <-s.exited:
			return errors.New("the server exited before it became healthy")
		case <-ctx.Done():
			return fmt.Errorf("wait for /healthz: %w", ctx.Err())
		case <-time.After(50 * time.Millisecond):
		}
	}
}
